import { hdrOfCodes } from "../color/colorSpaces.js";
import { readProfile } from "../color/readProfile.js";
import { Failure, failingAs, REASONS } from "../failures.js";
import { MB } from "../units.js";
import { readContainerFindings } from "./containerFindings.js";
import { CONTAINER_READERS } from "./containers.js";
import { readJpeg } from "./jpegOriginal.js";
import { turnedSize } from "./orientation.js";
import { sniffFormat } from "./sniffFormat.js";

const MAX_MEGABYTES = 200;
const MAX_MEGAPIXELS = 250;

async function readContainer(bytes, format) {
  const { tags, findings } = readContainerFindings(bytes, format);
  const { profileBytes, ...container } = await failingAs(REASONS.truncated, () =>
    CONTAINER_READERS[format](bytes, tags),
  );
  return { ...findings, ...container, profile: profileBytes && readProfile(profileBytes) };
}

/** Refuses a file from its length and first bytes, before it is read. Returns its format. */
export function admitFile({ size, head }) {
  if (size === 0) throw new Failure(REASONS.empty);
  const format = sniffFormat(head);
  if (!format) throw new Failure(REASONS.unsupported);
  if (size > MAX_MEGABYTES * MB) {
    throw new Failure(`The file is too large: the limit is ${MAX_MEGABYTES} MB`);
  }
  return format;
}

// HEIF turns the picture with its own properties, which decoders apply. Its Exif at most repeats them.
function geometryOf({ shown, orientation, width, height }) {
  if (!shown)
    return { ...turnedSize({ width, height }, orientation), orientation, turn: orientation ?? 1 };
  const isUntagged = !orientation && shown.orientation === 1;
  return { ...shown, orientation: isUntagged ? null : shown.orientation, turn: 1 };
}

// A file that lacks only its end is given one. Telling so means reading all of its picture data.
async function repairsOf({ isWhole, findEnding, repairs = [] }) {
  if (isWhole) return repairs;
  const ending = findEnding && (await failingAs(REASONS.truncated, findEnding));
  if (!ending) throw new Failure(REASONS.truncated);
  return [...repairs.filter(({ end }) => end <= ending.start), ending];
}

/**
 * What an original is and holds, without decoding it. `width`, `height` and `orientation` are as
 * displayed, and `turn` is the Exif orientation that the decoded pixels still need. `hdr` is null
 * unless the pixels are PQ or HLG. A decoder gets the file with its `repairs`; with its
 * `maskRepairs` instead, a HEIF shows its alpha as a gray picture.
 */
export async function describeSource(bytes, format) {
  const file = format === "jpeg" ? readJpeg(bytes) : await readContainer(bytes, format);

  if (file.width * file.height > MAX_MEGAPIXELS * 1e6) {
    throw new Failure(
      `The photo is too large: it has ${file.width} × ${file.height} px, ` +
        `and the limit is ${MAX_MEGAPIXELS} megapixels`,
    );
  }
  const repairs = await repairsOf(file);
  const geometry = geometryOf(file);
  if (!(geometry.width > 0 && geometry.height > 0)) throw new Failure(REASONS.unsupported);

  return {
    format,
    ...geometry,
    repairs,
    coding: file.coding ?? null,
    mayHaveAlpha: Boolean(file.mayHaveAlpha),
    isPremultiplied: Boolean(file.isPremultiplied),
    maskRepairs: file.maskRepairs ?? null,
    hdr: hdrOfCodes(file.colorCodes) ?? file.profile?.hdr ?? null,
    primariesCode: file.colorCodes?.primariesCode,
    hasLocation: file.hasLocation,
    hasCameraOrTime: file.hasCameraOrTime,
    details: file.details,
    profile: file.profile ?? null,
  };
}
