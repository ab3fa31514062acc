import { useState } from "react";
import { Dimensions } from "react-native";
import { textScale } from "../device/textScale";

/** Whether the view that gets `onLayout` is too narrow for text that needs `neededWidth` at 100%. */
export default function useIsCramped(neededWidth) {
  const isTooNarrow = (width) => width < neededWidth * textScale();
  const [isCramped, setCramped] = useState(() => isTooNarrow(Dimensions.get("window").width));

  function onLayout({ nativeEvent: { layout } }) {
    // A browser gives a covered screen no width.
    if (layout.width > 0) setCramped(isTooNarrow(layout.width));
  }

  return { isCramped, onLayout };
}
