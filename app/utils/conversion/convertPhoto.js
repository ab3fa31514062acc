import { textAt } from "../bytes.js";
import { failingAs, REASONS } from "../failures.js";
import { checkJpeg } from "../jpeg/checker.js";
import { chooseProfile } from "../color/chooseProfile.js";
import { rebuildJpeg } from "../jpeg/rebuild.js";
import { admitFile, describeSource } from "../source/describeSource.js";
import { SNIFF_BYTES } from "../source/sniffFormat.js";
import { findBestFit } from "./search.js";
import { firstPossibleEdge, fitWithin, longEdgeOf, targetLongEdge } from "./sizing.js";

const PREVIEW_EDGE = 288;
const PREVIEW_QUALITY = 70;

/** Step 1: what the original is, from its bytes. */
export const readSource = (uri, files) =>
  failingAs(REASONS.unreadable, async () => {
    const file = await files.peekSource(uri, SNIFF_BYTES);
    const format = admitFile(file);
    return { uri, size: file.size, ...(await describeSource(await files.readSource(uri), format)) };
  });

/**
 * Step 2: decode once, and find the rebuilt file that fits. Nothing is stored yet.
 * `beforeEncode` may throw to stop early.
 */
export async function fitPhoto({ source, preset, codec, beforeEncode }) {
  const targetEdge = targetLongEdge(source, preset);
  const decodedEdge = firstPossibleEdge(source, targetEdge, preset.maxBytes);
  const image = await failingAs(REASONS.unsupported, () => codec.open(source, decodedEdge));

  async function encode({ width, height }, quality) {
    beforeEncode();
    const { bytes, colorSpace } = await image.encode(width, height, quality);
    return rebuildJpeg(bytes, chooseProfile(colorSpace, source.profile, preset.maxBytes));
  }

  try {
    const fit = await findBestFit(image, preset.maxBytes, encode);
    // Held in memory and small: a list of the finished files themselves would decode each in full.
    const preview = await encode(fitWithin(image, PREVIEW_EDGE), PREVIEW_QUALITY);
    return { ...fit, isReduced: fit.isReduced || decodedEdge < targetEdge, preview };
  } finally {
    image.release();
  }
}

async function readBack(path, expectedSize, files) {
  const stored = await files.readOutput(path).catch(() => null);
  const check = checkJpeg(stored ?? new Uint8Array(), expectedSize);
  if (!stored) check.problems = ["The finished file could not be read back."];
  const outputFingerprint = stored && (await files.fingerprint(stored));
  return { check, outputBytes: stored?.length ?? 0, outputFingerprint };
}

/** Step 3: write, read back and check. Returns the finished item's fields. */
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
    targetMet: outputBytes <= (preset.maxBytes ?? Infinity),
    previewUri: `data:image/jpeg;base64,${btoa(textAt(fit.preview, 0, fit.preview.length))}`,
    check,
    selected: check.status === "checked",
  };
}
