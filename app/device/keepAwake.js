import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

/** Keeps the screen on until the returned function is called. A refusal is no reason to stop. */
export function keepScreenAwake() {
  // The library's own hook leaves a browser's lock held when the work ends before it is granted.
  const activated = activateKeepAwakeAsync().catch(() => {});
  return () => activated.then(() => deactivateKeepAwake()).catch(() => {});
}
