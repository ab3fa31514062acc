import { buildProfile } from "./buildProfile.js";
import { isPublished } from "./publishedProfiles.js";

const MAX_SHARE_OF_LIMIT = 0.02;

/** The profile bytes for pixels in `colorSpace`: the original's if it is published, else our own. */
export function chooseProfile(colorSpace, sourceProfile, maxBytes) {
  const isCopied =
    sourceProfile?.space === colorSpace &&
    sourceProfile.bytes.length <= (maxBytes ?? Infinity) * MAX_SHARE_OF_LIMIT &&
    isPublished(sourceProfile.bytes);
  return isCopied ? sourceProfile.bytes : buildProfile(colorSpace);
}
