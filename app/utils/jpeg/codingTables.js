const sum = (values) => values.reduce((total, value) => total + value, 0);

// A table's first byte holds its type (high half) and its slot (low half).
const TABLE_LENGTHS = {
  quantization: (payload, at) => 1 + 64 * ((payload[at] >> 4) + 1),
  huffman: (payload, at) => 17 + sum(payload.subarray(at + 1, at + 17)),
};

/** The slots that a DQT or DHT segment fills, or null unless whole tables fill it exactly. */
export function tableSlots({ kind, payload }) {
  const slots = [];
  let at = 0;
  while (at < payload.length) {
    const [type, number] = [payload[at] >> 4, payload[at] & 0xf];
    if (type > 1 || number > 3) return null;
    const name = kind === "huffman" ? `huffman ${type} ${number}` : `${number}`;
    const end = at + TABLE_LENGTHS[kind](payload, at);
    slots.push({ name, number, table: payload.subarray(at, end) });
    at = end;
  }
  return at === payload.length && at > 0 ? slots : null;
}

function componentFields(payload, first, stride, count) {
  return Array.from({ length: count ?? 0 }, (_, index) => payload[first + index * stride]);
}

export const scannedComponents = ({ payload }) => componentFields(payload, 1, 2, payload[0]);

function slotsUsedBy(scan, frame) {
  const quantization = frame ? componentFields(frame.payload, 8, 3, frame.payload[5]) : [];
  const huffman = componentFields(scan.payload, 2, 2, scan.payload[0]).flatMap((selectors) => [
    `huffman 0 ${selectors >> 4}`,
    `huffman 1 ${selectors & 0xf}`,
  ]);
  return [...quantization.map(String), ...huffman];
}

/**
 * Segments that are room for arbitrary bytes: one of their tables is replaced before any scan, or
 * no scan uses any of them. Real encoders do leave spare tables beside used ones, and fill slots 0
 * and 1 even for a gray picture, so neither counts.
 */
export function segmentsWithIdleTables(segments) {
  const frame = segments.find(({ kind }) => kind === "frame");
  const unused = new Set(segments.filter(({ kind }) => kind in TABLE_LENGTHS));
  const replaced = [];
  const waiting = new Map();
  for (const segment of segments) {
    if (segment.kind in TABLE_LENGTHS) {
      for (const { name, number } of tableSlots(segment) ?? []) {
        if (waiting.has(name)) replaced.push(waiting.get(name).segment);
        waiting.set(name, { segment, number });
      }
    } else if (segment.kind === "scan") {
      const used = slotsUsedBy(segment, frame);
      for (const [name, table] of waiting) {
        if (table.number > 1 && !used.includes(name)) continue;
        unused.delete(table.segment);
        waiting.delete(name);
      }
    }
  }
  return new Set([...unused, ...replaced]);
}
