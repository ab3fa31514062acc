import { Keyboard, Modal, ScrollView, View } from "react-native";
import Button from "./Button";
import ButtonRow from "./ButtonRow";
import useStyles from "./ConfirmDialog.styles";
import Label from "./Label";

/** Asks before something is lost. Not an Alert, which does nothing in a browser. */
export default function ConfirmDialog({
  title,
  text,
  cancelLabel,
  confirmLabel,
  onCancel,
  onConfirm,
}) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      aria-label={title}
      supportedOrientations={["portrait", "landscape"]}
      onShow={Keyboard.dismiss}
      onRequestClose={onCancel}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.centered}
      >
        <View style={styles.dialog}>
          <Label font="title" level={1}>
            {title}
          </Label>
          <Label tone="muted">{text}</Label>
          <ButtonRow>
            <Button label={cancelLabel} onPress={onCancel} />
            <Button label={confirmLabel} kind="danger" onPress={onConfirm} />
          </ButtonRow>
        </View>
      </ScrollView>
    </Modal>
  );
}
