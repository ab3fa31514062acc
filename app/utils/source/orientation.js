const ORIENTATION_WORDS = {
  1: "Upright",
  2: "Mirrored",
  3: "Rotated 180°",
  4: "Mirrored, rotated 180°",
  5: "Mirrored, rotated 270°",
  6: "Rotated 90°",
  7: "Mirrored, rotated 90°",
  8: "Rotated 270°",
};

export const describeOrientation = (orientation) =>
  orientation ? `${ORIENTATION_WORDS[orientation]} (${orientation})` : "No tag";

export const turnedSize = ({ width, height }, orientation) =>
  orientation >= 5 ? { width: height, height: width } : { width, height };
