import { buildProfile } from "../color/buildProfile.js";
import { ADOBE_RGB } from "../color/colorSpaces.js";
import { readProfile } from "../color/readProfile.js";
import { readCoding } from "../jpeg/coding.js";
import { readJpegFindings } from "../jpeg/findings.js";
import { findPictureEnd } from "../jpeg/pictureEnd.js";
import { embeddedProfile, profileSegment } from "../jpeg/profileChunks.js";
import { END_MARKER, ofKind, readFrame, readSegments } from "../jpeg/segments.js";
import { reachesEnd } from "../jpeg/walk.js";
import { withPauses } from "../pauses.js";
import { replacing } from "./repairs.js";
import { samsungTrailerStart } from "./samsungTrailer.js";

const removing = ({ offset, lengthBytes }) => replacing(offset, offset + lengthBytes);

// Some decoders heed Exif's word for Adobe RGB and some do not. All heed a profile.
function asAdobeRgb(segments) {
  const profile = readProfile(buildProfile(ADOBE_RGB));
  const [{ offset }] = ofKind(segments, "frame");
  const repairs = [
    ...ofKind(segments, "profile").map(removing),
    replacing(offset, offset, profileSegment(profile.bytes)),
  ];
  return { profile, repairs };
}

export function readJpeg(bytes) {
  // Samsung's panoramas go straight from the picture data to their trailer, with no end marker.
  const trailerStart = samsungTrailerStart(bytes);
  const segments = readSegments(bytes.subarray(0, trailerStart ?? bytes.length));
  const findings = readJpegFindings(bytes, segments);
  const { width, height, components } = readFrame(segments);
  const embedded = embeddedProfile(segments);
  const { profile, repairs } =
    !embedded && findings.declaresAdobeRgb && components === 3
      ? asAdobeRgb(segments)
      : { profile: embedded, repairs: [] };

  return {
    ...findings,
    width,
    height,
    profile,
    coding: readCoding(segments),
    repairs: [...repairs, ...ofKind(segments, "stray").map(removing)],
    isWhole: reachesEnd(segments),
    async findEnding() {
      const end = trailerStart ?? (await withPauses(findPictureEnd(bytes, segments)));
      return end && replacing(end, bytes.length, END_MARKER);
    },
  };
}
