import { View } from "react-native";
import { hasPicture } from "../wording/resultText";
import FinishedImage from "./FinishedImage";
import Icon from "./Icon";
import useStyles from "./Thumbnail.styles";

// iOS decodes a picture to fit inside its view, so a view of the frame's shape would be blurred.
// This one has the picture's shape, but is never narrower than the frame that crops it.
const shapeOf = ({ outputWidth, outputHeight }) => ({
  aspectRatio: Math.min(Math.max(outputWidth / outputHeight, 3 / 4), 3),
});

export default function Thumbnail({ item }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, hasPicture(item) && styles.filled]}>
      {hasPicture(item) ? (
        <FinishedImage item={item} isThumbnail style={[styles.picture, shapeOf(item)]} />
      ) : (
        <Icon name="image-outline" size={28} tone="outline" />
      )}
    </View>
  );
}
