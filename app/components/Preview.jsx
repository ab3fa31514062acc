import { Image, View } from "react-native";
import Icon from "./Icon";
import useStyles from "./Preview.styles";

/** A square that shows the whole picture, or an icon when there is none. */
export default function Preview({ uri, size }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {uri ? (
        <Image aria-label="Preview" source={{ uri }} resizeMode="contain" style={styles.picture} />
      ) : (
        <Icon name="image-outline" size={size / 2.8} tone="outline" />
      )}
    </View>
  );
}
