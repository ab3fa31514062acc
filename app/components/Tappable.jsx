import { Keyboard, Pressable } from "react-native";
import { selectionTick } from "../device/haptics";
import useDoubleTapGuard from "../hooks/useDoubleTapGuard";
import useStyles from "./Tappable.styles";

/** The base of every control. A checkbox, radio or switch also passes `checked`. */
export default function Tappable({ role = "button", checked, disabled, onPress, style, ...props }) {
  const styles = useStyles();
  const isStray = useDoubleTapGuard(props["aria-label"]);
  const isChoice = role !== "button";

  function press(event) {
    if (isStray(event)) return;
    Keyboard.dismiss();
    if (isChoice) selectionTick();
    onPress();
  }

  // In a browser, Pressable answers the space bar only on buttons.
  function pressOnSpace(event) {
    if (event.key !== " " || disabled) return;
    event.preventDefault();
    press();
  }

  return (
    <Pressable
      {...props}
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={press}
      onKeyDown={isChoice ? pressOnSpace : undefined}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}
