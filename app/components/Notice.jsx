import { View } from "react-native";
import useAnnouncement from "../hooks/useAnnouncement";
import IconLine from "./IconLine";
import useStyles from "./Notice.styles";

/** The outcome of an action, shown and announced. Shows nothing without `text`. */
export default function Notice({ text, isError, testID }) {
  const styles = useStyles();
  const announced = useAnnouncement(text, isError ? "alert" : "status");
  if (!text) return null;
  return (
    <View {...announced} testID={testID} style={[styles.notice, isError && styles.error]}>
      <IconLine
        icon={isError ? "alert-circle" : "checkmark-circle"}
        iconTone={isError ? "bad" : "good"}
        tone="text"
        text={text}
      />
    </View>
  );
}
