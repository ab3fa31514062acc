const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

// Beyond Expo's own list. React Native lays out again for a new font or display size by itself.
const CHANGES = [
  "colorMode",
  "density",
  "fontScale",
  "fontWeightAdjustment",
  "grammaticalGender",
  "layoutDirection",
  "locale",
  "mcc",
  "mnc",
  "navigation",
  "touchscreen",
];

// Android destroys an activity on any configuration change that it does not list, and with it an
// open pick and an editor's unsaved text.
module.exports = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const listed = activity["android:configChanges"].split("|");
    activity["android:configChanges"] = [...new Set([...listed, ...CHANGES])].join("|");
    return modConfig;
  });
