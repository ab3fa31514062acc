import { useCallback, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { fitContainer, Gallery } from "react-native-zoom-toolkit";
import FinishedImage from "./FinishedImage";

// Even a small picture can be looked at more closely.
const MIN_ZOOM = 2.5;
const PULL_TO_DISMISS = 100;

const fitted = (item, room) => fitContainer(item.outputWidth / item.outputHeight, room);

/** Swipes between `items` within `room`, and zooms to one pixel of the file a point, or further. */
export default function ZoomGallery({ items, index, room, onIndexChange, onTap, onDismiss }) {
  const gallery = useRef(null);
  const [zoomedIndex, setZoomedIndex] = useState(null);
  const current = items[index];

  useEffect(() => gallery.current.setIndex(index), [index]);

  const renderItem = useCallback(
    (item, position) => (
      <View aria-hidden={position !== index} style={fitted(item, room)}>
        <FinishedImage
          item={item}
          isZoomed={position === index && position === zoomedIndex}
          accessible
          accessibilityLabel={item.outputName}
          style={{ flex: 1 }}
        />
      </View>
    ),
    [index, room, zoomedIndex],
  );

  // By the time a release is reported, the picture is already on its way back.
  const pulled = useSharedValue(0);
  function dismissOnPull({ translateY, released }) {
    "worklet";
    if (released && pulled.get() > PULL_TO_DISMISS) scheduleOnRN(onDismiss);
    pulled.set(released ? 0 : translateY);
  }

  return (
    <GestureHandlerRootView>
      <Gallery
        ref={gallery}
        data={items}
        initialIndex={index}
        renderItem={renderItem}
        windowSize={3}
        gap={24}
        maxScale={Math.max(MIN_ZOOM, current.outputWidth / fitted(current, room).width)}
        tapOnEdgeToItem={false}
        onIndexChange={onIndexChange}
        onTap={onTap}
        onZoomBegin={setZoomedIndex}
        onVerticalPull={dismissOnPull}
      />
    </GestureHandlerRootView>
  );
}
