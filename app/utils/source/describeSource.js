import { hasTextAt } from "../bytes.js";
import { Failure, failingAs, REASONS } from "../failures.js";
import { embeddedProfile } from "../jpeg/profileChunks.js";
import { readProfile } from "../color/readProfile.js";
import { ofKind, readFrame, readSegments } from "../jpeg/segments.js";
import { reachesEnd } from "../jpeg/walk.js";
import { MB } from "../units.js";
import { CONTAINER_READERS } from "./containers.js";
import { readContainerFindings } from "./containerFindings.js";
import { readJpegFindings } from "../jpeg/findings.js";
import { turnedSize } from "./orientation.js";
import { sniffFormat } from "./sniffFormat.js";

const MAX_MEGABYTES = 200;
const MAX_MEGAPIXELS = 250;

function readJpeg(bytes) {
  const segments = readSegments(bytes);
  const { width, height } = readFrame(segments);
  // Samsung's panoramas go straight from the picture data to their trailer, with no end marker.
  const hasSamsungTrailer = hasTextAt(bytes, bytes.length - 4, "SEFT");
  return {
    ...readJpegFindings(bytes, segments),
    width,
    height,
    isWhole: reachesEnd(segments) || hasSamsungTrailer,
    profile: embeddedProfile(segments),
    hiddenBlocks: ofKind(segments, "exif", "stray", "trailer").map(({ offset, lengthBytes }) => ({
      start: offset,
      end: offset + lengthBytes,
    })),
  };
}

async function readContainer(bytes, format) {
  const { tags, findings } = await readContainerFindings(bytes, format);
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

/**
 * What an original is and holds, without decoding it. `width` and `height` are as displayed.
 * `turn` is the Exif orientation that the stored pixels still need, and `hiddenBlocks` are the
 * byte ranges that a decoder is better off without: that orientation, and junk.
 */
export async function describeSource(bytes, format) {
  const file = format === "jpeg" ? readJpeg(bytes) : await readContainer(bytes, format);

  if (file.width * file.height > MAX_MEGAPIXELS * 1e6) {
    throw new Failure(
      `The photo is too large: it has ${file.width} × ${file.height} px, ` +
        `and the limit is ${MAX_MEGAPIXELS} megapixels`,
    );
  }
  if (!file.isWhole) throw new Failure(REASONS.truncated);
  if (!(file.width > 0 && file.height > 0)) throw new Failure(REASONS.unsupported);

  const turn = file.isTurnedByContainer ? 1 : (file.orientation ?? 1);
  return {
    format,
    ...turnedSize(file, turn),
    orientation: file.orientation,
    turn,
    hiddenBlocks: (file.hiddenBlocks ?? []).map(({ start, end }) => ({ start, end })),
    mayHaveAlpha: Boolean(file.mayHaveAlpha),
    hasLocation: file.hasLocation,
    hasCameraOrTime: file.hasCameraOrTime,
    details: file.details,
    profile: file.profile ?? null,
  };
}
