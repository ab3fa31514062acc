import * as QuickActions from "expo-quick-actions";
import { Platform } from "react-native";

// app.json names Android's icon, and gives iOS the same action before the first launch.
const ACTION = { id: "resize-photos", title: "Resize photos", icon: "resize_photos" };

let listener = null;
let isWaiting = QuickActions.initial?.id === ACTION.id;

function deliver() {
  if (!isWaiting || !listener) return;
  isWaiting = false;
  listener();
}

// For the life of the process, which on Android can outlast the screens.
QuickActions.addListener(({ id }) => {
  isWaiting = id === ACTION.id;
  deliver();
});

/** Calls `onUse` for each use of the quick action, the launching one too. Returns the unsubscriber. */
export function onQuickAction(onUse) {
  // A launcher that takes no shortcuts leaves the app without one, and nothing else.
  if (Platform.OS === "android") QuickActions.setItems([ACTION]).catch(() => {});

  listener = onUse;
  deliver();
  return () => {
    if (listener === onUse) listener = null;
  };
}
