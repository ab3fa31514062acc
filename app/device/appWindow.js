import * as SplashScreen from "expo-splash-screen";
import * as SystemUI from "expo-system-ui";

export const holdSplash = () => SplashScreen.preventAutoHideAsync();
export const hideSplash = () => SplashScreen.hideAsync();

/** The color that shows behind the screens while they slide or the device rotates. */
export function setWindowColor(color) {
  // Android rejects while it has no activity. The next one's screens set the color again.
  SystemUI.setBackgroundColorAsync(color).catch(() => {});
}
