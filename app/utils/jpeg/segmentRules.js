import { scannedComponents, segmentsWithIdleTables, tableSlots } from "./codingTables.js";
import { readFrame } from "./segments.js";

export const PROBLEMS = {
  foreign: "Does not belong in a clean JPEG and could hold private data.",
  cutOff: "Cut off: the file ends inside this block.",
  wrongLength: "Its length does not match its contents, so it could hold hidden data.",
  repeated: "A clean JPEG has only one of these.",
  misplaced: "Out of place in the file.",
  thumbnail: "Holds a thumbnail picture.",
  idleTable: "Holds a table that the picture does not use.",
  emptyScan: "Holds no picture data.",
  extraScan: "Holds data that is not part of the picture.",
  brokenProfile: "The blocks do not join into exactly one valid color profile.",
  paddedProfile: "The color profile holds bytes that are not part of it.",
};

const ONLY_ONCE = ["start", "jfif", "adobe", "frame"];
const SEQUENTIAL_FRAMES = ["SOF0", "SOF1", "SOF9"];

const unless = (isRight, problem) => (isRight ? null : problem);
const lengthRule = (payload, length) => unless(payload.length === length, PROBLEMS.wrongLength);
const componentsRule = (payload, count, length) =>
  unless(count >= 1 && count <= 4, PROBLEMS.wrongLength) ?? lengthRule(payload, length);

const tablesRule = (segment, file) =>
  unless(tableSlots(segment), PROBLEMS.wrongLength) ??
  unless(!file.idleTables.has(segment), PROBLEMS.idleTable);

function frameRule(segment, { expected }) {
  const { width, height, components } = readFrame([segment]);
  return (
    componentsRule(segment.payload, components, 6 + 3 * components) ??
    unless(
      width > 0 && height > 0 && width === expected.width && height === expected.height,
      `Says ${width} × ${height} px, but ${expected.width} × ${expected.height} px was expected.`,
    )
  );
}

function scanRule(segment, { firstOfKind, scanned }) {
  const { payload, lengthBytes } = segment;
  const frame = firstOfKind.get("frame");
  // Only a progressive picture goes over a color component more than once.
  const isRepeat =
    SEQUENTIAL_FRAMES.includes(frame?.marker) &&
    scannedComponents(segment).some((component) => scanned.has(component));
  return (
    unless(frame, PROBLEMS.misplaced) ??
    componentsRule(payload, payload[0], 4 + 2 * payload[0]) ??
    unless(lengthBytes > payload.length + 4, PROBLEMS.emptyScan) ??
    unless(!isRepeat, PROBLEMS.extraScan)
  );
}

// The allow-list: a kind that has no rule here is foreign.
const RULES = {
  start: ({ offset }) => unless(offset === 0, PROBLEMS.misplaced),
  end: () => null,
  jfif: ({ payload }) =>
    unless(!payload[12] && !payload[13], PROBLEMS.thumbnail) ?? lengthRule(payload, 14),
  adobe: ({ payload }) => lengthRule(payload, 12),
  profile: (_, { profile }) =>
    unless(profile, PROBLEMS.brokenProfile) ?? unless(profile.isTight, PROBLEMS.paddedProfile),
  quantization: tablesRule,
  huffman: tablesRule,
  restartInterval: ({ payload }) => lengthRule(payload, 2),
  restart: () => PROBLEMS.misplaced,
  frame: frameRule,
  scan: scanRule,
};

function problemOf(segment, file) {
  if (segment.isCutOff) return PROBLEMS.cutOff;
  if (!(segment.kind in RULES)) return PROBLEMS.foreign;
  if (ONLY_ONCE.includes(segment.kind) && file.firstOfKind.has(segment.kind)) {
    return PROBLEMS.repeated;
  }
  return RULES[segment.kind](segment, file);
}

/** For each segment, what is wrong with it in plain words, or null. */
export function segmentProblems(segments, { expected, profile }) {
  const file = {
    expected,
    profile,
    idleTables: segmentsWithIdleTables(segments),
    firstOfKind: new Map(),
    scanned: new Set(),
  };
  return segments.map((segment) => {
    const problem = problemOf(segment, file);
    if (!file.firstOfKind.has(segment.kind)) file.firstOfKind.set(segment.kind, segment);
    if (segment.kind === "scan") scannedComponents(segment).forEach((id) => file.scanned.add(id));
    return problem;
  });
}
