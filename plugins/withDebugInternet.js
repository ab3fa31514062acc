const path = require("node:path");
const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;
const DEBUG_VARIANTS = ["debug", "debugOptimized"];

// app.json blocks INTERNET, but a debug build loads its JavaScript from Metro. A variant's manifest
// outranks the main one, so the permission comes back there only.
module.exports = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      for (const variant of DEBUG_VARIANTS) {
        const { platformProjectRoot } = modConfig.modRequest;
        const file = path.join(platformProjectRoot, "app/src", variant, "AndroidManifest.xml");
        const manifest = await readAndroidManifestAsync(file);
        AndroidConfig.Permissions.ensurePermission(manifest, "android.permission.INTERNET");
        await writeAndroidManifestAsync(file, manifest);
      }
      return modConfig;
    },
  ]);
