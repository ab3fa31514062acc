import { untilSheetIsUp } from "./untilSheetIsUp";

export const filesPerSheet = () => Infinity;

export const shareable = (item, bytes) =>
  new File([bytes], item.outputName, { type: "image/jpeg" });

export async function shareOutputs(files) {
  if (!navigator.canShare?.({ files })) return false;
  await untilSheetIsUp(navigator.share({ files })).catch((error) => {
    // Closing the sheet is not a failure.
    if (error.name !== "AbortError") throw error;
  });
  return true;
}
