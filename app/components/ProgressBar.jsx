import { View } from "react-native";
import useReduceMotion from "../hooks/useReduceMotion";
import useStyles from "./ProgressBar.styles";
import ProgressFill from "./ProgressFill";

// Progress comes in steps, with none during a decode. So the bar heads for a point past each step,
// quickly at first and then ever more slowly.
const SHARE_OF_REST = 0.5;
const CREEP_MS = 15000;
const CREEP_CURVE = [0, 0.7, 0.1, 0.9];

export default function ProgressBar({ label, fraction }) {
  const styles = useStyles();
  const isStill = useReduceMotion();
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
      <ProgressFill
        share={isStill ? fraction : fraction + (1 - fraction) * SHARE_OF_REST}
        duration={isStill ? 0 : CREEP_MS}
        curve={CREEP_CURVE}
        style={styles.fill}
      />
    </View>
  );
}
