import { useId } from "react";
import { TextInput, View } from "react-native";
import { useColors } from "../theme";
import useStyles from "./Field.styles";
import FieldError from "./FieldError";
import Label from "./Label";

/** A labelled input with its error below. `children` stand beside the input. */
export default function Field({ label, hint, error, children, ...inputProps }) {
  const styles = useStyles();
  const errorId = useId();
  return (
    <View style={styles.field}>
      <Label font="detail" tone="muted" aria-hidden>
        {hint ? `${label}, ${hint}` : label}
      </Label>
      <View style={styles.line}>
        <TextInput
          {...inputProps}
          aria-label={label}
          accessibilityHint={hint}
          aria-invalid={Boolean(error)}
          aria-describedby={error && errorId}
          placeholderTextColor={useColors().muted}
          returnKeyType="done"
          style={[styles.input, error && styles.invalid]}
        />
        {children}
      </View>
      <FieldError id={errorId} text={error} />
    </View>
  );
}
