import { useEffect, useRef } from "react";
import { Platform, ScrollView } from "react-native";
import useStyles from "./ActualSizePicture.styles";
import FinishedImage from "./FinishedImage";

/** A picture at 100% in plain scroll views, which a keyboard or a screen reader can move. */
export default function ActualSizePicture({ item, room }) {
  const styles = useStyles();
  const rows = useRef(null);
  const columns = useRef(null);
  const size = { width: item.outputWidth, height: item.outputHeight };
  const middle = (edge) => Math.max(0, size[edge] - room[edge]) / 2;

  // So that a browser's arrow keys scroll at once.
  useEffect(() => {
    if (Platform.OS === "web") columns.current.focus();
  }, []);

  return (
    <ScrollView
      ref={rows}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => rows.current.scrollTo({ y: middle("height"), animated: false })}
    >
      <ScrollView
        ref={columns}
        horizontal
        tabIndex={Platform.select({ web: 0 })}
        contentContainerStyle={[styles.content, styles.centered]}
        onContentSizeChange={() =>
          columns.current.scrollTo({ x: middle("width"), animated: false })
        }
      >
        <FinishedImage
          item={item}
          isZoomed
          accessible
          accessibilityLabel={item.outputName}
          style={size}
        />
      </ScrollView>
    </ScrollView>
  );
}
