// What makes a picture of each Exif orientation upright: first the mirroring, then a clockwise turn.
const TURNS = {
  1: { words: "Upright" },
  2: { words: "Mirrored", isMirrored: true },
  3: { words: "Rotated 180°", degrees: 180 },
  4: { words: "Mirrored, rotated 180°", isMirrored: true, degrees: 180 },
  5: { words: "Mirrored, rotated 270°", isMirrored: true, degrees: 270 },
  6: { words: "Rotated 90°", degrees: 90 },
  7: { words: "Mirrored, rotated 90°", isMirrored: true, degrees: 90 },
  8: { words: "Rotated 270°", degrees: 270 },
};

export const turnOf = (orientation) => TURNS[orientation ?? 1];

export const describeOrientation = (orientation) =>
  orientation ? `${turnOf(orientation).words} (${orientation})` : "No tag";

export const turnedSize = ({ width, height }, orientation) =>
  orientation >= 5 ? { width: height, height: width } : { width, height };
