import Ionicons from "@expo/vector-icons/Ionicons";
import { useColors } from "../theme";

/** Always beside words that say the same, so screen readers skip it. */
export default function Icon({ name, size = 20, tone = "accent", ...props }) {
  return <Ionicons {...props} aria-hidden name={name} size={size} color={useColors()[tone]} />;
}
