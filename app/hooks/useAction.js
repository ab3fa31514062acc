import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { clearNotice, showNotice, useNoticeStore } from "../stores/noticeStore";
import { reasonFor } from "../utils/failures";

const clearOnLeaving = () => clearNotice;

async function report(action, fallbackReason) {
  clearNotice();
  try {
    const text = await action();
    if (text) showNotice({ text });
  } catch (error) {
    showNotice({ text: reasonFor(error, fallbackReason), isError: true });
  }
}

/**
 * `report` runs an action; the message that it resolves to, or the reason it failed, becomes the
 * `notice`. `run` does the same for one action at a time, so a double tap acts once.
 */
export default function useAction() {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const isFocused = useIsFocused();
  const notice = useNoticeStore((state) => (isFocused ? state.notice : null));
  useFocusEffect(clearOnLeaving);

  const run = useCallback(async (action, fallbackReason) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    await report(action, fallbackReason);
    isRunning.current = false;
    setBusy(false);
  }, []);

  return { run, report, isBusy, notice };
}
