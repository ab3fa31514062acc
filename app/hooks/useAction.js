import { useCallback, useRef, useState } from "react";
import { reasonFor } from "../utils/failures";

/**
 * `report` runs an action; the message that it resolves to, or the reason it failed, becomes the
 * `notice`. `run` does the same for one action at a time, so a double tap acts once.
 */
export default function useAction() {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [notice, setNotice] = useState(null);

  const report = useCallback(async (action, fallbackReason) => {
    setNotice(null);
    try {
      const text = await action();
      if (text) setNotice({ text });
    } catch (error) {
      setNotice({ text: reasonFor(error, fallbackReason), isError: true });
    }
  }, []);

  const run = useCallback(
    async (action, fallbackReason) => {
      if (isRunning.current) return;
      isRunning.current = true;
      setBusy(true);
      await report(action, fallbackReason);
      isRunning.current = false;
      setBusy(false);
    },
    [report],
  );

  return { run, report, isBusy, notice };
}
