import { KB } from "../units.js";
import { buildProfile } from "./buildProfile.js";
import { ADOBE_RGB, DISPLAY_P3, PROPHOTO, SRGB } from "./colorSpaces.js";
import { CURVE_TAGS, PRIMARY_TAGS } from "./readProfile.js";

const MAX_COPIED_BYTES = 4 * KB;

const SPACE_IN_DESCRIPTION = new Map([
  [SRGB, /srgb/i],
  [DISPLAY_P3, /p3/i],
  [ADOBE_RGB, /adobe ?rgb/i],
  [PROPHOTO, /prophoto|romm/i],
]);

// The words that published profiles describe themselves with. Any other could be a person's or a
// monitor's name, as in "Jane's iMac sRGB".
const STANDARD_WORDS = new RegExp(
  "iec ?61966[-.]2[-.]1|61966-2\\.1|1998|2014|d65|v[24]|s?rgb|s?p3c?|dci|display|adobe|prophoto|" +
    "romm|gamut|with|transfer|compatible|gimp|built|black|scaled|linear|icc|in|[ ().,_-]",
  "gi",
);

// Not among them: `mmod` and `dscm`, which name a monitor and its serial number, and private tags.
const STANDARD_TAGS = [
  ...PRIMARY_TAGS,
  ...CURVE_TAGS,
  ..."desc cprt wtpt bkpt chad chrm cicp dmnd dmdd vued view lumi meas tech".split(" "),
];

const canBeCopied = ({ bytes, space, description, tagNames, isTight }) =>
  isTight &&
  bytes.length <= MAX_COPIED_BYTES &&
  SPACE_IN_DESCRIPTION.get(space)?.test(description) &&
  description.replace(STANDARD_WORDS, "") === "" &&
  tagNames.every((name) => STANDARD_TAGS.includes(name));

/** The profile bytes for pixels in `colorSpace`: the original's if that is safe, else our own. */
export function chooseProfile(colorSpace, sourceProfile) {
  const isCopied = sourceProfile?.space === colorSpace && canBeCopied(sourceProfile);
  return isCopied ? sourceProfile.bytes : buildProfile(colorSpace);
}
