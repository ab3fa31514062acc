import { useEffect } from "react";
import { Animated, Easing, useAnimatedValue } from "react-native";

/** Grows to `share` of its width along a Bézier `curve`, even while JavaScript is busy. */
export default function ProgressFill({ share, duration, curve, style }) {
  const shown = useAnimatedValue(0);

  useEffect(() => {
    const easing = Easing.bezier(...curve);
    Animated.timing(shown, { toValue: share, duration, easing, useNativeDriver: true }).start();
  }, [curve, duration, share, shown]);

  return <Animated.View style={[style, { transform: [{ scaleX: shown }] }]} />;
}
