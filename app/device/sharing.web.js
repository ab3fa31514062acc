import { outputFile } from "./files";

export async function shareOutputs(paths) {
  const files = await Promise.all(paths.map(outputFile));
  if (!navigator.canShare?.({ files })) return false;
  await navigator.share({ files }).catch((error) => {
    // Closing the sheet is not a failure.
    if (error.name !== "AbortError") throw error;
  });
  return true;
}
