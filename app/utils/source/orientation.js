// Exif orientations 1 to 8: the words for each, and where it sends the stored x and y axes.
const ORIENTATIONS = {
  1: { words: "Upright", axes: [1, 0, 0, 1] },
  2: { words: "Mirrored", axes: [-1, 0, 0, 1] },
  3: { words: "Rotated 180°", axes: [-1, 0, 0, -1] },
  4: { words: "Mirrored, rotated 180°", axes: [1, 0, 0, -1] },
  5: { words: "Mirrored, rotated 270°", axes: [0, 1, 1, 0] },
  6: { words: "Rotated 90°", axes: [0, 1, -1, 0] },
  7: { words: "Mirrored, rotated 90°", axes: [0, -1, -1, 0] },
  8: { words: "Rotated 270°", axes: [0, -1, 1, 0] },
};

export const describeOrientation = (orientation) =>
  orientation ? `${ORIENTATIONS[orientation].words} (${orientation})` : "No tag";

export const axesOf = (orientation) => ORIENTATIONS[orientation].axes;

export const turnedSize = ({ width, height }, orientation) =>
  orientation >= 5 ? { width: height, height: width } : { width, height };
