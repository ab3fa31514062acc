import * as QuickActions from "expo-quick-actions";
import { Platform } from "react-native";

// iOS gets the same action from app.json, so that it is there before the first launch.
const ACTION = { id: "resize-photos", title: "Resize photos" };

// The package never clears the action that launched the app.
let isLaunchActionUsed = false;

/** Calls `listener` for each use of the quick action, a cold start too. Returns the unsubscriber. */
export function onQuickAction(listener) {
  // A launcher that takes no shortcuts leaves the app without one, and nothing else.
  if (Platform.OS === "android") QuickActions.setItems([ACTION]).catch(() => {});

  if (!isLaunchActionUsed && QuickActions.initial?.id === ACTION.id) {
    isLaunchActionUsed = true;
    listener();
  }
  const subscription = QuickActions.addListener(({ id }) => id === ACTION.id && listener());
  return () => subscription.remove();
}
