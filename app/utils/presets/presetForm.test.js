import * as fc from "fast-check";
import { BUILT_IN_PRESETS } from "./builtIns.js";
import { describeLimits } from "./limits.js";
import { formOf, readForm } from "./presetForm.js";
import { MESSAGES } from "./schema.js";

const read = (fields) => readForm({ ...formOf(), name: "Visa", limitsSize: true, ...fields });

test.each([
  ["1,5", "MB", 1572864],
  [" 1.5 ", "MB", 1572864],
  [".5", "MB", 524288],
  ["0,125", "MB", 131072],
  ["2 mb", "MB", 2097152],
  ["20", "MB", 20971520],
  ["20", "KB", 20480],
  ["1 500", "KB", 1536000],
  ["1\u202f500", "KB", 1536000],
  ["５００", "KB", 512000],
  ["١٫٥", "MB", 1572864],
  ["99.9", "KB", 102297],
])("%j %s is %i bytes", (size, unit, bytes) => {
  expect(read({ size, unit }).values.maxBytes).toBe(bytes);
});

test.each(["1,500", "1.500"])("%j is refused as ambiguous, with both readings", (typed) => {
  const { values, errors } = read({ size: typed, edge: typed });
  expect(values).toBeNull();
  for (const error of [errors.size, errors.edge]) expect(error).toMatch(/ambiguous.*1500 or 1\.5/);
});

test.each(["", "19.99", "20481", "-50", "1e3", "0x40", "5 0", "2 MB", "1,2,3", "abc"])(
  "a size of %j KB is refused",
  (size) => {
    expect(read({ size })).toMatchObject({ values: null, errors: { size: MESSAGES.size } });
  },
);

test.each(["", "100", "319", "8001", "640.5"])("a long edge of %j is refused", (edge) => {
  expect(read({ edge })).toMatchObject({ values: null, errors: { edge: MESSAGES.longEdge } });
});

test.each([
  ["320", 320],
  [" 8000 ", 8000],
  ["1600px", 1600],
])("a long edge of %j is %i", (edge, pixels) => {
  expect(read({ edge }).values.maxLongEdgePx).toBe(pixels);
});

test("a limit that is off is ignored, but one must be on", () => {
  expect(read({ limitsEdge: false, edge: "nonsense" }).values).toEqual({
    name: "Visa",
    maxLongEdgePx: null,
    maxBytes: 512000,
  });
  expect(read({ limitsEdge: false, limitsSize: false })).toMatchObject({
    values: null,
    errors: { limits: MESSAGES.noLimit },
  });
});

test("a name is trimmed and has 1 to 40 characters", () => {
  expect(read({ name: `  ${"🙂".repeat(40)} ` }).values.name).toBe("🙂".repeat(40));
  expect(read({ name: "   " }).errors.name).toBe(MESSAGES.nameMissing);
  expect(read({ name: "a".repeat(41) }).errors.name).toBe(MESSAGES.nameTooLong);
});

test.each(["\u200b\u200d", "\u3164", "\u2800 \u00ad", "\u202e\ufe0f\u0007"])(
  "the invisible name %j is empty",
  (name) => expect(read({ name }).errors.name).toBe(MESSAGES.nameMissing),
);

test("opening and saving a preset never changes its size limit", () => {
  const property = fc.property(fc.integer({ min: 20480, max: 20971520 }), (maxBytes) => {
    const preset = { name: "A", maxLongEdgePx: null, maxBytes };
    expect(readForm(formOf(preset)).values).toEqual(preset);
  });
  fc.assert(property, { seed: 9, numRuns: 3000, examples: [[1179648], [20608]] });
});

test("limits are summarized", () => {
  expect(BUILT_IN_PRESETS.map(describeLimits)).toEqual([
    "≤1 MB, 2000 px",
    "≤500 KB",
    "1600 px",
    "≤300 KB, 1280 px",
  ]);
  expect([1572864, 1536000].map((maxBytes) => describeLimits({ maxBytes }))).toEqual([
    "≤1.5 MB",
    "≤1500 KB",
  ]);
});
