import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

// One call at a time: a browser's lock cannot be released before it is granted.
let calls = Promise.resolve();
const enqueue = (call) => (calls = calls.then(() => call()).catch(() => {}));

/** Keeps the screen on until the returned function is called. A refusal is no reason to stop. */
export function keepScreenAwake() {
  // Android cannot release while it has no activity, and then takes the next one for awake already.
  enqueue(deactivateKeepAwake);
  enqueue(activateKeepAwakeAsync);
  return () => void enqueue(deactivateKeepAwake);
}
