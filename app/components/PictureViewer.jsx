import { useCallback, useReducer, useState } from "react";
import { View } from "react-native";
import { SafeAreaView, useSafeAreaFrame } from "react-native-safe-area-context";
import useAnnouncement from "../hooks/useAnnouncement";
import useKeys from "../hooks/useKeys";
import ActualSizePicture from "./ActualSizePicture";
import Button from "./Button";
import IconButton from "./IconButton";
import Label from "./Label";
import useStyles from "./PictureViewer.styles";
import ZoomGallery from "./ZoomGallery";

/** The pictures of `items`, edge to edge, under a button for all that a gesture does. */
export default function PictureViewer({ items, index, onShow, onClose }) {
  const styles = useStyles();
  const room = useSafeAreaFrame();
  const [isActualSize, setActualSize] = useState(false);
  // A tap clears the buttons off the picture, whose corners need looking at too.
  const [isBare, toggleBare] = useReducer((wasBare) => !wasBare, false);
  const position = `${index + 1} of ${items.length}`;
  const announced = useAnnouncement(`Photo ${position}`);

  // Must not change: the gallery reports its position again to each new listener.
  const show = useCallback((wanted) => items[wanted] && onShow(items[wanted].id), [items, onShow]);
  const showPrevious = () => show(index - 1);
  const showNext = () => show(index + 1);
  // At actual size the arrow keys scroll.
  useKeys({
    Escape: onClose,
    ...(!isActualSize && { ArrowLeft: showPrevious, ArrowRight: showNext }),
  });

  return (
    <View role="main" testID="picture-viewer" onAccessibilityEscape={onClose} style={styles.screen}>
      {isActualSize ? (
        <ActualSizePicture key={index} item={items[index]} room={room} />
      ) : (
        <ZoomGallery
          items={items}
          index={index}
          room={room}
          onIndexChange={show}
          onTap={toggleBare}
          onDismiss={onClose}
        />
      )}
      <SafeAreaView style={[styles.overlay, isBare && styles.hidden]}>
        <View style={styles.bar}>
          <View style={styles.capsule}>
            <Button kind="quiet" icon="close" label="Close" onPress={onClose} />
          </View>
          <View {...announced} style={styles.capsule}>
            <Label font="label" level={1} style={styles.position}>
              {position}
            </Label>
          </View>
        </View>
        <View style={[styles.bar, styles.centered]}>
          <View style={styles.capsule}>
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              disabled={index === 0}
              onPress={showPrevious}
            />
            <View style={styles.zoom}>
              <Button
                kind="quiet"
                label={isActualSize ? "Fit to screen" : "Actual size"}
                onPress={() => setActualSize(!isActualSize)}
              />
            </View>
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              disabled={index === items.length - 1}
              onPress={showNext}
            />
          </View>
        </View>
      </SafeAreaView>
    </View>
  );
}
