const listeners = new Set();

export let initial;
export let items = [];

export async function setItems(newItems) {
  items = newItems;
}

export function addListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** For tests: the action that a cold start brings, which the real package never clears. */
export function launchWith(action) {
  initial = action;
}

/** For tests: the action while the app runs. */
export function trigger(action) {
  listeners.forEach((listener) => listener(action));
}
