// File systems allow 255 bytes; the rest is for ".jpg" and a collision's " (2)".
const MAX_STEM_BYTES = 240;

const EXTENSION = /\.[a-z][a-z0-9]{1,4}$/i;
const FORBIDDEN = /[/\\:*?"<>|\p{Cc}\p{Cs}]/gu;

const YEAR = "(?:19|20)\\d\\d";
const MONTH = "(?:0[1-9]|1[0-2])";
const DAY = "(?:0[1-9]|[12]\\d|3[01])";
const HOUR = "(?:[01]\\d|2[0-3])";
const SIXTY = "[0-5]\\d";
const DATE = `(?:${YEAR}[-_.]?${MONTH}[-_.]?${DAY}|\\d\\d?[-.]\\d\\d?[-.](?:${YEAR}|\\d\\d(?= )))`;
// A separator, or a short word as in "at", "um", "às", "a las", "kl." and "오후".
const LINK = "(?:[-_T.]?|,? (?:[^\\s\\d]{1,5} ){0,2})";
// Without seconds, only a point or colon marks a time: "20260331_0042" is a date and a counter.
const TIME =
  `(?:${HOUR}${SIXTY}${SIXTY}(?:[-_.]?\\d{3}|\\d{1,6})?` +
  `|(?:${HOUR}|\\d)[-_.:h]${SIXTY}[-_.:m]${SIXTY}s?(?:[-_.]\\d{3})?` +
  `|(?:${HOUR}|\\d)[.:h]${SIXTY})`;
const TIMESTAMP = new RegExp(
  `[-_ ]*(?<!\\d)${DATE}${LINK}${TIME}(?!\\d)(?:(?:Z|\\s?[AaPp]\\.?[Mm]\\.?)(?![A-Za-z]))?`,
  "g",
);

const utf8Length = (text) => new TextEncoder().encode(text).length;

function shorten(text, maxBytes) {
  const characters = [...text].slice(0, maxBytes);
  while (utf8Length(characters.join("")) > maxBytes) characters.pop();
  return characters.join("");
}

// A stamp in the name is the capture time, which the app promises to remove.
const withoutTimestamps = (base) =>
  base.split(TIMESTAMP).reduce((kept, part) => (kept ? kept + part : part.replace(/^[-_ ]+/, "")));

/** `<original base>_<preset>.jpg`, safe on every file system. */
export function outputName(sourceName, presetName) {
  const suffix = `_${presetName.replace(FORBIDDEN, "_")}`;
  const base = withoutTimestamps((sourceName ?? "").replace(EXTENSION, ""))
    .replace(FORBIDDEN, "_")
    // A leading point would hide the file.
    .replace(/^[.\s]+/, "");
  return `${shorten(base, MAX_STEM_BYTES - utf8Length(suffix)) || "photo"}${suffix}.jpg`;
}
