import { useEffect, useState } from "react";
import { Animated, Platform, View } from "react-native";
import useReduceMotion from "../hooks/useReduceMotion";
import useStyles from "./ProgressBar.styles";

// Progress comes in steps, with none during a decode. So the bar heads for a point past each step,
// quickly at first and then ever more slowly, in one animation that needs no JavaScript on a phone.
const SHARE_OF_REST = 0.5;
const CREEP = {
  duration: 15000,
  easing: (time) => Math.log1p(time * 400) / Math.log1p(400),
  isInteraction: false,
  useNativeDriver: Platform.OS !== "web",
};

export default function ProgressBar({ label, fraction }) {
  const styles = useStyles();
  const isStill = useReduceMotion();
  const [shown] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const toValue = fraction + (1 - fraction) * SHARE_OF_REST;
    if (isStill) shown.setValue(fraction);
    else Animated.timing(shown, { ...CREEP, toValue }).start();
  }, [fraction, isStill, shown]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { transform: [{ scaleX: shown }] }]} />
    </View>
  );
}
