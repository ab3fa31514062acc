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

/** For tests, before the app's code loads: the action that a cold start brings. It never clears. */
export function launchWith(action) {
  initial = action;
}

/** For tests: the action while the process lives, whether or not it has screens. */
export function trigger(action) {
  listeners.forEach((listener) => listener(action));
}
