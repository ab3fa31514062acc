import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

/** Reanimated has such a hook, but reads the setting only once and is slow to load. */
export default function useReduceMotion() {
  const [isReduced, setReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setReduced);
    return () => subscription.remove();
  }, []);

  return isReduced;
}
