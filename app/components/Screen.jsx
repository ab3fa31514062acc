import { Keyboard, KeyboardAvoidingView, ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import IconButton from "./IconButton";
import Label from "./Label";
import useStyles from "./Screen.styles";

/** A title bar, the content, and a footer that stays in reach above the keyboard. */
export default function Screen({ title, onBack, action, footer, isFullWidth, testID, children }) {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" testID={testID} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View onTouchEnd={Keyboard.dismiss}>
          <View style={[styles.bar, !isFullWidth && styles.column]}>
            {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
            <Label font="title" level={1} style={[styles.title, !onBack && styles.firstInBar]}>
              {title}
            </Label>
            {action}
          </View>
        </View>
        <View style={styles.fill}>{children}</View>
        {footer && (
          <ScrollView
            style={styles.footerFrame}
            contentContainerStyle={[styles.footer, styles.column]}
            keyboardShouldPersistTaps="handled"
            onTouchEnd={Keyboard.dismiss}
            bounces={false}
          >
            {footer}
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
