import { useEffect } from "react";
import { Platform } from "react-native";

/** Runs `actions[key]` when that key is pressed in a browser. Phones move the focus with their keys. */
export default function useKeys(actions) {
  useEffect(() => {
    if (Platform.OS !== "web") return;
    const onKeyDown = ({ key }) => actions[key]?.();
    window.addEventListener("keydown", onKeyDown, true);
    return () => window.removeEventListener("keydown", onKeyDown, true);
  }, [actions]);
}
