// Tells a JPEG that lacks only its end marker from one that is cut short. Decoders cannot: they
// fill what is missing with gray and report success.

import { viewOf } from "../bytes.js";
import { BLOCK_COEFFICIENTS, blockSkipper, codeLookup, restartIntervals } from "./codedBlocks.js";
import { tableSlots } from "./codingTables.js";
import { ofKind, readFrame } from "./segments.js";
import { segmentBytes } from "./walk.js";

const HUFFMAN_FRAMES = ["SOF0", "SOF1", "SOF2"];
const PROGRESSIVE_FRAME = "SOF2";
const UNITS_PER_STEP = 256;

const fieldGroups = (payload, from, length, count) =>
  Array.from({ length: count }, (_, index) => payload.subarray(from + index * length));

const componentsOf = ({ payload }) =>
  fieldGroups(payload, 6, 3, payload[5]).map(([id, sampling]) => ({
    id,
    across: sampling >> 4,
    down: sampling & 0xf,
  }));

function readScan(segment, frame, tables) {
  const { payload } = segment;
  const [first, last, bits] =
    frame.marker === PROGRESSIVE_FRAME ? payload.subarray(-3) : [0, BLOCK_COEFFICIENTS - 1, 0];
  const components = fieldGroups(payload, 1, 2, payload[0]).map(([id, slots]) => ({
    ...componentsOf(frame).find((component) => component.id === id),
    dc: tables.get(`huffman 0 ${slots >> 4}`),
    ac: tables.get(`huffman 1 ${slots & 0xf}`),
  }));
  return { segment, components, first, last, isRefinement: bits > 0xf, isFinal: !(bits & 0xf) };
}

/** The scans up to the one that sends the last bit of the last coefficient, or null without it. */
function scansOfWholePicture(segments, frame) {
  const missing = new Set(
    componentsOf(frame).flatMap(({ id }) =>
      Array.from({ length: BLOCK_COEFFICIENTS }, (_, k) => `${id} ${k}`),
    ),
  );
  const tables = new Map();
  const scans = [];
  let restartInterval = 0;
  for (const segment of segments) {
    const { kind, payload } = segment;
    if (kind === "huffman")
      tableSlots(segment)?.forEach(({ name, table }) => tables.set(name, table));
    if (kind === "restartInterval" && payload.length === 2) {
      restartInterval = viewOf(payload).getUint16(0);
    }
    if (kind !== "scan") continue;
    const scan = { ...readScan(segment, frame, tables), restartInterval };
    scans.push(scan);
    for (const { id } of scan.isFinal ? scan.components : []) {
      for (let k = scan.first; k <= scan.last; k += 1) missing.delete(`${id} ${k}`);
    }
    if (missing.size === 0) return scans;
  }
  return null;
}

/** A scan's units are single blocks if it has one component, or else a few blocks of each. */
function countUnits({ components }, frame) {
  const { width, height } = readFrame([frame]);
  const along = (pixels, axis) => {
    const most = Math.max(...componentsOf(frame).map((component) => component[axis]));
    return Math.ceil((pixels * (components.length === 1 ? components[0][axis] : 1)) / (8 * most));
  };
  return along(width, "across") * along(height, "down");
}

const blocksOfUnit = ({ components }) =>
  components.flatMap(({ across, down, dc = [], ac = [] }) =>
    Array(components.length === 1 ? 1 : across * down).fill({
      dc: codeLookup(dc),
      ac: codeLookup(ac),
    }),
  );

function* holdsEveryUnit(bytes, scan, unitCount, isNonZero) {
  const { segment } = scan;
  const intervals = restartIntervals(
    segmentBytes(bytes, segment).subarray(4 + segment.payload.length),
  );
  const blocks = blocksOfUnit(scan);
  const intervalUnits = scan.restartInterval || unitCount;
  const lastInterval = Math.ceil(unitCount / intervalUnits) - 1;
  if (!intervals[lastInterval]) return false;

  // An interval that a restart marker follows is whole, so it is read only for what it sets.
  let skipper;
  for (let unit = isNonZero ? 0 : lastInterval * intervalUnits; unit < unitCount; unit += 1) {
    if (unit % intervalUnits === 0) {
      skipper = blockSkipper(intervals[unit / intervalUnits], scan, isNonZero);
    }
    for (const block of blocks) skipper.skipBlock(block, unit);
    if (skipper.isPastData()) return false;
    if (unit % UNITS_PER_STEP === 0) yield;
  }
  return skipper.isWithinData();
}

/** Where the picture data ends if all of it is there, or else null. Run it `withPauses`. */
export function* findPictureEnd(bytes, segments) {
  const [frame] = ofKind(segments, "frame");
  const scans = HUFFMAN_FRAMES.includes(frame?.marker) && scansOfWholePicture(segments, frame);
  if (!scans) return null;

  // A scan that another follows is whole. Only a refinement cannot be read without those before it.
  const last = scans.at(-1);
  const unitCount = countUnits(last, frame);
  if (!(unitCount > 0 && unitCount < Infinity)) return null;
  const isRefiningDetail = last.isRefinement && last.last > 0;
  const isNonZero = isRefiningDetail ? new Uint8Array(unitCount * BLOCK_COEFFICIENTS) : null;
  const isRefinedByLast = ({ first, components }) =>
    isRefiningDetail && first > 0 && components[0]?.id === last.components[0].id;

  for (const scan of scans.filter((scan) => scan === last || isRefinedByLast(scan))) {
    if (!(yield* holdsEveryUnit(bytes, scan, unitCount, isNonZero))) return null;
  }
  return last.segment.offset + last.segment.lengthBytes;
}
