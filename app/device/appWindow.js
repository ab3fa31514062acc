import * as SplashScreen from "expo-splash-screen";
import * as SystemUI from "expo-system-ui";

export const holdSplash = () => SplashScreen.preventAutoHideAsync();
export const hideSplash = () => SplashScreen.hideAsync();

/** The color that shows behind the screens while they slide or the device rotates. */
export const setWindowColor = (color) => SystemUI.setBackgroundColorAsync(color);
