import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

// Of the Android calls, only performAndroidHapticsAsync works without the VIBRATE permission.
const tick = Platform.select({
  ios: () => Haptics.selectionAsync(),
  android: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click),
});

export function selectionTick() {
  tick?.().catch(() => {});
}
