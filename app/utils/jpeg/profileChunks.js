import { concatBytes } from "../bytes.js";
import { readProfile } from "../color/readProfile.js";
import { IDENTIFIERS, ofKind, writeAppSegment } from "./segments.js";

const NUMBER_AT = IDENTIFIERS.profile.length;
const COUNT_AT = NUMBER_AT + 1;

/** The file's color profile, or null unless its APP2 chunks join into exactly one. */
export function embeddedProfile(segments) {
  const chunks = ofKind(segments, "profile")
    .map(({ payload }) => payload)
    .sort((a, b) => a[NUMBER_AT] - b[NUMBER_AT]);
  const isOneSeries = chunks.every(
    (chunk, index) => chunk[NUMBER_AT] === index + 1 && chunk[COUNT_AT] === chunks.length,
  );
  if (!isOneSeries) return null;
  return readProfile(concatBytes(chunks.map((chunk) => chunk.subarray(COUNT_AT + 1))));
}

/** Every profile that the app writes is at most 4 KB, so it is always chunk 1 of 1. */
export const profileSegment = (profileBytes) =>
  writeAppSegment(2, IDENTIFIERS.profile, [1, 1], profileBytes);
