import { useEffect, useRef } from "react";
import { View } from "react-native";

// In a browser, Animated renders every frame in JavaScript, which takes time from the job.
export default function ProgressFill({ share, duration, curve, style }) {
  const fill = useRef(null);

  useEffect(() => {
    // As a number, because nothing can be interpolated from the matrix of an empty bar.
    const shown = new DOMMatrix(getComputedStyle(fill.current).transform).a;
    const transform = [`scaleX(${shown})`, `scaleX(${share})`];
    for (const earlier of fill.current.getAnimations()) earlier.cancel();
    const easing = `cubic-bezier(${curve.join()})`;
    fill.current.animate({ transform }, { duration, easing, fill: "forwards" });
  }, [curve, duration, share]);

  return <View ref={fill} style={[style, { transform: "scaleX(0)" }]} />;
}
