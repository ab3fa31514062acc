const WORK_MS = 40;

/** Runs a generator to its result, and lets the screen update at some of its `yield`s. */
export async function withPauses(steps) {
  for (let since = Date.now(); ;) {
    const { done, value } = steps.next();
    if (done) return value;
    if (Date.now() - since < WORK_MS) continue;
    await new Promise((resume) => setTimeout(resume, 0));
    since = Date.now();
  }
}
