import { Failure, REASONS } from "../failures.js";
import { SRGB } from "../color/colorSpaces.js";
import { embeddedProfile } from "./profileChunks.js";
import { readFrame, readSegments } from "./segments.js";

/** The color space of the pixels that an encoder wrote: its profile's, or sRGB without one. */
export function encodedColorSpace(jpegBytes) {
  const segments = readSegments(jpegBytes);
  const profile = embeddedProfile(segments);
  if (profile?.hdr) throw new Failure(REASONS.hdr);
  if (!profile || readFrame(segments).components === 1) return SRGB;
  if (!profile.space) throw new Failure(REASONS.unknownColors);
  return profile.space;
}
