import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has screen readers say `text` when it changes. Returns the props for the element that shows it. */
export default function useAnnouncement(text, webRole = "status") {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  // The call above does nothing in a browser, which announces by role.
  return Platform.OS === "web" ? { role: webRole } : {};
}
