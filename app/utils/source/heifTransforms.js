import { viewOf } from "../bytes.js";

// Exif's numbers for 0 to 3 quarter turns anticlockwise, without and after a left-right mirroring.
const PLAIN = [1, 8, 3, 6];
const MIRRORED = [2, 5, 4, 7];

const fractionAt = (data, at) =>
  Math.round(viewOf(data).getUint32(at) / viewOf(data).getUint32(at + 4));

const TRANSFORMS = {
  clap: ({ width, height }, data) => ({
    width: Math.min(width, fractionAt(data, 0)),
    height: Math.min(height, fractionAt(data, 8)),
  }),
  irot: ({ width, height, turns }, [angle]) => ({
    ...(angle & 1 && { width: height, height: width }),
    turns: (turns + angle) & 3,
  }),
  // Mode 1 swaps left and right. Mode 0 swaps top and bottom, which is that and a half turn.
  imir: ({ turns, isMirrored }, [mode]) => ({
    turns: ((mode & 1 ? 0 : 2) - turns) & 3,
    isMirrored: !isMirrored,
  }),
};

/** A HEIF picture's size after its crop and turns, and those turns as an Exif `orientation`. */
export function asShown(size, properties) {
  const { width, height, turns, isMirrored } = properties.reduce(
    (picture, { type, data }) => ({ ...picture, ...TRANSFORMS[type]?.(picture, data) }),
    { ...size, turns: 0, isMirrored: false },
  );
  return { width, height, orientation: (isMirrored ? MIRRORED : PLAIN)[turns] };
}
