import { failingAs, REASONS } from "../failures.js";
import { checkJpeg } from "../jpeg/checker.js";
import { longEdgeOf } from "./sizing.js";

async function readBack(path, expectedSize, files) {
  const stored = await files.readOutput(path).catch(() => null);
  const check = checkJpeg(stored ?? new Uint8Array(), expectedSize);
  if (!stored) check.problems = ["The finished file could not be read back."];
  const outputFingerprint = stored && (await files.fingerprint(stored));
  return { check, outputBytes: stored?.length ?? 0, outputFingerprint };
}

/** Writes a fitted photo, reads it back and checks it. Returns the finished item's fields. */
export async function storePhoto({ fit, name, preset, files }) {
  const output = await failingAs(REASONS.notWritten, () => files.writeOutput(name, fit.file));
  const { check, outputBytes, outputFingerprint } = await readBack(output.path, fit.size, files);

  return {
    outputPath: output.path,
    outputName: output.name,
    outputFingerprint,
    outputWidth: check.readWidth,
    outputHeight: check.readHeight,
    outputBytes,
    finalQuality: fit.quality,
    reducedEdgePx: fit.isReduced ? longEdgeOf(fit.size) : null,
    isCapped: fit.isCapped,
    targetMet: outputBytes <= (preset.maxBytes ?? Infinity),
    check,
    selected: check.status === "checked",
  };
}
