import { ActivityIndicator } from "react-native";
import useAnnouncement from "../hooks/useAnnouncement";
import { useColors } from "../theme";
import useStyles from "./Button.styles";
import Icon from "./Icon";
import Label from "./Label";
import Tappable from "./Tappable";

const TONES = { primary: "onAction", secondary: "text", danger: "bad", quiet: "accent" };

/** A pill. While `isWorking`, it shows a spinner and its label is announced. */
export default function Button({ label, icon, kind = "secondary", isWorking, ...props }) {
  const styles = useStyles();
  const tone = TONES[kind];
  const color = useColors()[tone];
  useAnnouncement(isWorking ? label : null);

  return (
    <Tappable
      {...props}
      aria-label={label}
      aria-busy={isWorking}
      style={[styles.pill, styles[kind]]}
    >
      {isWorking && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isWorking && <Icon name={icon} tone={tone} />}
      <Label font={kind === "quiet" ? "label" : "heading"} tone={tone} style={styles.label}>
        {label}
      </Label>
    </Tappable>
  );
}
