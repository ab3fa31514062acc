import { useWindowDimensions, View } from "react-native";
import FinishedImage from "./FinishedImage";
import Icon from "./Icon";
import useStyles from "./ReportPicture.styles";
import Tappable from "./Tappable";

// A tall picture still leaves the verdict in sight, and a strip is still easy to tap.
const MAX_SHARE_OF_WINDOW = 0.62;
const MAX_ASPECT_RATIO = 4;

export default function ReportPicture({ item, onPress }) {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_SHARE_OF_WINDOW;
  const aspectRatio = Math.min(item.outputWidth / item.outputHeight, MAX_ASPECT_RATIO);
  return (
    <Tappable
      testID="finished-picture"
      aria-label="View the finished picture full screen"
      onPress={onPress}
      style={[styles.frame, { maxHeight }]}
    >
      {/* Gives the frame its height. On the frame itself, a ratio would narrow it at `maxHeight`. */}
      <View style={{ aspectRatio }} />
      <FinishedImage item={item} style={styles.picture} />
      <View style={styles.hint}>
        <Icon name="expand" size={18} tone="onScrim" />
      </View>
    </Tappable>
  );
}
