import { Failure, REASONS } from "../../utils/failures";

const MAX_WORKERS = 8;
export const WORKER_COUNT = Math.min(navigator.hardwareConcurrency, MAX_WORKERS);

const idle = new Set();

function startWorker() {
  const worker = new Worker(new URL("./codecWorker", window.location.href));
  worker.addEventListener("error", () => idle.delete(worker));
  return worker;
}

/** Starts the workers ahead of need, since each takes a while to load. */
export function warmUp() {
  while (idle.size < WORKER_COUNT) idle.add(startWorker());
}

/**
 * A worker for one open picture. It is ended at once, with whatever it holds, when `signal` aborts
 * or a request fails. `giveBack` lets a sound one serve the next picture.
 */
export function borrowWorker(signal) {
  const [worker = startWorker()] = idle;
  idle.delete(worker);
  let pending = null;
  let fault = null;

  function end(error) {
    fault = error;
    worker.terminate();
    pending?.reject(error);
  }
  const abort = () => end(signal.reason);

  signal.addEventListener("abort", abort);
  worker.onerror = () => end(new Failure(REASONS.converterBroke));
  worker.onmessage = ({ data: { result, error, failure } }) => {
    if (failure) end(new Failure(failure));
    else if (error) end(new Error(error));
    else pending.resolve(result);
  };

  return {
    ask: (action, request) =>
      new Promise((resolve, reject) => {
        if (fault) throw fault;
        pending = { resolve, reject };
        worker.postMessage({ action, request });
      }),
    giveBack() {
      signal.removeEventListener("abort", abort);
      if (fault) return;
      worker.postMessage({ action: "release" });
      idle.add(worker);
    },
  };
}
