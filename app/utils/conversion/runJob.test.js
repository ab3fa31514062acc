import { fixedCodec, jpegOfSize, memoryFiles } from "../../../testing/fakes/fixedCodec.js";
import { comment, withSegments } from "../../../testing/fileParts.js";
import { REASONS } from "../failures.js";
import { pendingItem } from "./jobItem.js";
import { resultLines, summaryLine } from "../../wording/resultText.js";
import { runJob } from "./runJob.js";

const PRESET = { name: "Test", maxLongEdgePx: null, maxBytes: 20480 };
const linesOf = (item) => resultLines(item).map(({ text }) => text);
const photos = (count, width = 4000, height = 3000) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => [`${index + 1}.jpg`, jpegOfSize(width, height)]),
  );

async function run(sources, { codec = fixedCodec(), preset = PRESET, storage, cancelAt } = {}) {
  const files = memoryFiles(sources);
  const items = Object.keys(sources).map((name) => pendingItem(name, { name, uri: name }));
  const events = [];
  await runJob({
    items,
    preset,
    codec,
    files: { ...files, ...storage?.(files) },
    isCancelled: () => events.includes(cancelAt),
    onProgress: (index, fraction) => fraction > 0.5 && events.push(`${index + 1} encoding`),
    onItem(index, fields) {
      Object.assign(items[index], fields);
      events.push(`${index + 1} ${fields.state}`);
    },
  });
  expect([codec.heldPixels, files.copies.size]).toEqual([0, 0]);
  return { items, events, codec, files };
}

test("photos start and end one by one, and a failure does not stop the job", async () => {
  const { items, events, codec } = await run({
    ...photos(1),
    "undecodable.jpg": jpegOfSize(9, 9),
    "3.jpg": jpegOfSize(9, 9),
  });
  expect(events.filter((event) => !event.endsWith("encoding"))).toEqual([
    "1 processing",
    "1 done",
    "2 processing",
    "2 failed",
    "3 processing",
    "3 done",
  ]);
  expect(items[1]).toMatchObject({ error: REASONS.unsupported, selected: false });
  expect(codec.opened).toEqual(["1.jpg", "3.jpg"]);
  expect(summaryLine(items)).toBe("2 of 3 photos checked · 1 failed");
});

test("the limit applies to the finished file, profile included", async () => {
  const { items, files } = await run(photos(1, 1000, 1000), {
    codec: fixedCodec((w, h, quality) => 19500 + quality * 10),
  });
  const { length } = files.outputs.get("1_Test.jpg");
  expect(length).toBeLessThanOrEqual(20480);
  expect(length).toBeGreaterThan(20470);
  expect(items[0]).toMatchObject({ outputBytes: length, targetMet: true, reducedEdgePx: null });
});

test("a photo that must shrink names its new edge", async () => {
  const [item] = (await run(photos(1))).items;
  expect(item).toMatchObject({
    outputWidth: 2124,
    reducedEdgePx: 2124,
    finalQuality: 11,
    targetMet: true,
  });
  expect(linesOf(item)).toEqual(
    expect.arrayContaining([
      "Long edge reduced to 2124 px",
      "A pixel limit would give a cleaner picture",
    ]),
  );
});

test("a tight limit is not decoded larger than any JPEG could be", async () => {
  const { codec } = await run(photos(1, 8000, 6000));
  expect(codec.peakPixels).toBeLessThan(3.5e6);
});

test("a missed target keeps the smallest attempt and says so", async () => {
  const { items } = await run(photos(1), {
    codec: fixedCodec((width, _, quality) => 30000 + width + quality),
  });
  expect(items[0]).toMatchObject({
    state: "done",
    outputWidth: 320,
    finalQuality: 10,
    targetMet: false,
  });
  expect(linesOf(items[0])).toContain("Target not met");
  expect(summaryLine(items)).toBe("1 of 1 photo checked · 1 over the size limit");
});

test.each([
  ["holds a comment", (stored) => withSegments(stored, comment("12 Main Street"))],
  ["is cut short", (stored) => stored.subarray(0, 900)],
  ["is another picture", () => jpegOfSize(10, 10)],
  ["cannot be read", () => Promise.reject(new Error("EIO"))],
])(
  "a stored file that %s is not checked, not selected, and not called free of a location",
  async (_, tamper) => {
    const storage = ({ outputs }) => ({ readOutput: async (name) => tamper(outputs.get(name)) });
    const [item] = (await run(photos(1), { storage })).items;
    expect(item).toMatchObject({ state: "done", check: { status: "notChecked" }, selected: false });
    expect(linesOf(item).slice(0, 2)).toEqual([
      "Location not ruled out",
      "Camera or time data not ruled out",
    ]);
  },
);

test("cancelling finishes the current photo and no other", async () => {
  const { items, files } = await run(photos(10), { cancelAt: "4 encoding" });
  expect(items.map(({ state }) => state)).toEqual([
    ...Array(4).fill("done"),
    ...Array(6).fill("cancelled"),
  ]);
  expect(files.outputs.size).toBe(4);
});

test.each([
  [4000, 3000, 3],
  [6000, 4000, 2],
  [8000, 6000, 1],
])("of %i × %i photos, %i are held at once", async (width, height, count) => {
  const { codec } = await run(photos(6, width, height), { preset: { ...PRESET, maxBytes: null } });
  expect(codec.peakPixels).toBe(count * width * height);
  expect(codec.opened).toEqual(Object.keys(photos(6)));
});
