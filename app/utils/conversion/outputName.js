import { findStamps } from "./timeStamps.js";

// File systems allow 255 bytes; the rest is for ".jpg" and a collision's " (2)".
const MAX_STEM_BYTES = 240;

const EXTENSION = /\.[a-z][a-z0-9]{1,4}$/i;
const FORBIDDEN = /[/\\:*?"<>|\p{Cc}\p{Cs}]/gu;

const NO_NAME = "photo";
const SEPARATORS = "[\\s\\p{Cf}\\p{Pd}_,.]*";
const LEADING_SEPARATORS = new RegExp(`^${SEPARATORS}`, "u");
const TRAILING_SEPARATORS = new RegExp(`${SEPARATORS}$`, "u");

const utf8Length = (text) => new TextEncoder().encode(text).length;

function shorten(text, maxBytes) {
  const characters = [...text].slice(0, maxBytes);
  while (utf8Length(characters.join("")) > maxBytes) characters.pop();
  return characters.join("");
}

// A stamp in the name is the capture time, which the app promises to remove.
function withoutStamp(name, { start, end }) {
  const brackets = /^(\(\)|\[\]|（）)$/.test(name[start - 1] + name[end]) ? 1 : 0;
  const before = name.slice(0, start - brackets).replace(TRAILING_SEPARATORS, "");
  const after = name.slice(end + brackets);
  if (before) return before + after;
  // What follows may be a name of its own, or only a counter.
  const rest = after.replace(LEADING_SEPARATORS, "");
  return /^\p{L}/u.test(rest) ? rest : NO_NAME + after;
}

const withoutStamps = (name) => findStamps(name).reduceRight(withoutStamp, name);

/** `<original base>_<preset>.jpg`, safe on every file system. */
export function outputName(sourceName, presetName) {
  const suffix = `_${presetName.replace(FORBIDDEN, "_")}`;
  const base = withoutStamps((sourceName ?? "").replace(EXTENSION, ""))
    .replace(FORBIDDEN, "_")
    // A leading point would hide the file.
    .replace(/^[.\s]+/, "");
  return `${shorten(base, MAX_STEM_BYTES - utf8Length(suffix)) || NO_NAME}${suffix}.jpg`;
}
