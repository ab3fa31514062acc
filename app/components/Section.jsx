import { View } from "react-native";
import Label from "./Label";
import useStyles from "./Section.styles";

export default function Section({ title, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {title && (
        <Label font="label" tone="muted" level={2}>
          {title}
        </Label>
      )}
      <View {...props} style={styles.stack}>
        {children}
      </View>
    </View>
  );
}
