import { Platform, ScrollView } from "react-native";
import useStyles from "./ScrollBody.styles";

/** A screen's scrolling content. A tap that no control handles closes the keyboard. */
export default function ScrollBody({ isCentered, ...props }) {
  const styles = useStyles();
  return (
    <ScrollView
      {...props}
      keyboardShouldPersistTaps="handled"
      // A browser's keyboard can only scroll what it can focus.
      tabIndex={Platform.select({ web: 0 })}
      contentContainerStyle={[styles.content, isCentered && styles.centered]}
    />
  );
}
