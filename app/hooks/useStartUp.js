import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { hideSplash, holdSplash, setWindowColor } from "../device/appWindow";
import { files } from "../device/files";
import { useJobStore } from "../stores/jobStore";
import { usePresetStore } from "../stores/presetStore";

holdSplash();

/** Purges old files and loads the presets behind the splash. Returns whether the app can show. */
export default function useStartUp(windowColor) {
  const [hasIcons, iconError] = useFonts(Ionicons.font);
  const [isLoaded, setLoaded] = useState(false);
  const isReady = isLoaded && (hasIcons || Boolean(iconError));

  useEffect(() => {
    // Android can rebuild the screens while the app lives on, and a job's files with it.
    const purging = useJobStore.getState().jobs.length > 0 ? null : files.purge();
    Promise.allSettled([purging, usePresetStore.getState().load()]).then(() => setLoaded(true));
  }, []);

  useEffect(() => {
    setWindowColor(windowColor);
  }, [windowColor]);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  return isReady;
}
