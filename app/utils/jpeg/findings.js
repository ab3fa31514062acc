import { textAt } from "../bytes.js";
import { ofKind, readSegments, wrapAsJpeg } from "./segments.js";
import { segmentBytes } from "./walk.js";
import { combinedFindings, findingsOf, XMP_HINTS } from "../metadata/findings.js";
import { readTags } from "../metadata/tags.js";

// Cameras of the 1990s wrote their data as text into APP12.
const PICTURE_INFO = /\[(picture|camera) info\]|TimeDate=/;

const textOf = ({ payload }) => textAt(payload, 0, payload.length);

function findingsIn(bytes, segments) {
  const isCameraInfo = (segment) =>
    segment.kind === "cameraInfo" ||
    (segment.marker === "APP12" && PICTURE_INFO.test(textOf(segment)));
  let found = combinedFindings([{ hasCameraOrTime: segments.some(isCameraInfo) }]);

  // ExifReader stops at the first scan and reads one block of a kind, so each block is handed to
  // it in a file of its own.
  const read = (block) => {
    const file = wrapAsJpeg(block.map((segment) => segmentBytes(bytes, segment)));
    found = combinedFindings([found, findingsOf(readTags(file))]);
  };
  const couldAddFinding = (segment) =>
    Object.entries(XMP_HINTS).some(([name, hint]) => !found[name] && hint.test(textOf(segment)));

  for (const segment of ofKind(segments, "exif", "iptc")) read([segment]);

  const xmp = ofKind(segments, "xmp");
  for (const segment of xmp) if (couldAddFinding(segment)) read([segment]);

  const extendedXmp = ofKind(segments, "extendedXmp");
  if (extendedXmp.some(couldAddFinding)) read([...xmp.slice(0, 1), ...extendedXmp]);
  return found;
}

/** Location, camera or time data, and orientation, wherever in a JPEG their blocks stand. */
export function readJpegFindings(bytes, segments) {
  const found = findingsIn(bytes, segments);
  const trailer = ofKind(segments, "trailer")[0]?.payload;
  if (!trailer) return found;
  // A second picture after the end has metadata of its own; its orientation is not the file's.
  return combinedFindings([
    found,
    { ...findingsIn(trailer, readSegments(trailer)), orientation: null },
  ]);
}
