import { fixedCodec, jpegOfSize, memoryFiles } from "../../../testing/fakes/fixedCodec.js";
import { comment, withSegments } from "../../../testing/fileParts.js";
import { REASONS } from "../failures.js";
import { pendingItem } from "./jobItem.js";
import { runJob } from "./runJob.js";

const PRESET = { name: "Test", maxLongEdgePx: null, maxBytes: 20480 };
const photos = (count, width = 4000, height = 3000) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => [`${index + 1}.jpg`, jpegOfSize(width, height)]),
  );

async function run(sources, { codec = fixedCodec(), preset = PRESET, storage, cancelAt } = {}) {
  const files = memoryFiles(sources);
  const items = Object.keys(sources).map((name) => pendingItem(name, { name, uri: name }));
  const events = [];
  const cancellation = new AbortController();
  function record(event) {
    events.push(event);
    if (event === cancelAt) cancellation.abort();
  }
  await runJob({
    items,
    preset,
    codec,
    files: { ...files, ...storage?.(files) },
    signal: cancellation.signal,
    onProgress: (index, fraction) => fraction > 0.5 && record(`${index + 1} encoding`),
    onItem(index, fields) {
      Object.assign(items[index], fields);
      record(`${index + 1} ${fields.state}`);
    },
  });
  // An abandoned photo lets go once its last encode is back.
  await new Promise(setImmediate);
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
});

test("the limit applies to the finished file, profile included", async () => {
  const { items, files } = await run(photos(1, 1000, 1000), {
    codec: fixedCodec({ bytesFor: (w, h, quality) => 19500 + quality * 10 }),
  });
  const { length } = files.outputs.get("1_Test.jpg");
  expect(length).toBeLessThanOrEqual(20480);
  expect(length).toBeGreaterThan(20460);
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
});

test("a picture that only the 50 megapixel cap made smaller is marked", async () => {
  const sources = { "large.jpg": jpegOfSize(10000, 8000), "usual.jpg": jpegOfSize(8000, 6000) };
  const cappedUnder = async (limits) => {
    const { items } = await run(sources, { preset: { ...PRESET, maxBytes: null, ...limits } });
    return items.map(({ isCapped }) => isCapped);
  };
  expect(await cappedUnder({})).toEqual([true, false]);
  expect(await cappedUnder({ maxLongEdgePx: 8000 })).toEqual([true, false]);
  expect(await cappedUnder({ maxLongEdgePx: 2000 })).toEqual([false, false]);
});

test("a decode that was too small is repeated larger, and the answer is the same", async () => {
  // The original's length promises far more detail than the encoder then finds.
  const sources = { "noisy.jpg": jpegOfSize(4000, 3000, 3e7) };
  const { items, codec } = await run(sources);
  expect(items[0]).toMatchObject({ outputWidth: 2124, finalQuality: 11 });
  expect(codec.opened).toHaveLength(2);
});

test("a picture that the decoder turns is fitted in the shape that it really has", async () => {
  const plain = fixedCodec();
  const turn = ({ width, height, ...source }) => ({ ...source, width: height, height: width });
  const codec = { ...plain, open: (source, ...rest) => plain.open(turn(source), ...rest) };
  const { items } = await run({ "a.jpg": jpegOfSize(4000, 3000, 3e7) }, { codec });
  expect(items[0]).toMatchObject({ outputWidth: 1593, outputHeight: 2124 });
});

test("a missed target keeps the smallest attempt and says so", async () => {
  const { items } = await run(photos(1), {
    codec: fixedCodec({ bytesFor: (width, _, quality) => 30000 + width + quality }),
  });
  expect(items[0]).toMatchObject({
    state: "done",
    outputWidth: 320,
    finalQuality: 10,
    targetMet: false,
  });
});

test.each([
  ["holds a comment", (stored) => withSegments(stored, comment("12 Main Street"))],
  ["is cut short", (stored) => stored.subarray(0, 900)],
  ["is another picture", () => jpegOfSize(10, 10)],
  ["cannot be read", () => Promise.reject(new Error("EIO"))],
])("a stored file that %s is not checked and not selected", async (_, tamper) => {
  const storage = ({ outputs }) => ({ readOutput: async (name) => tamper(outputs.get(name)) });
  const [item] = (await run(photos(1), { storage })).items;
  expect(item).toMatchObject({ state: "done", check: { status: "notChecked" }, selected: false });
});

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

const never = () => new Promise(() => {});
const states = (items) => items.map(({ state, error }) => error ?? state);

test("cancelling stops the photos that were started early, and does not wait for them", async () => {
  const signals = [];
  const beforeOpen = ({ uri }, signal) => uri !== "1.jpg" && signals.push(signal) && never();
  const { items } = await run(photos(4), {
    codec: fixedCodec({ beforeOpen }),
    cancelAt: "1 encoding",
  });
  expect(states(items)).toEqual(["done", "cancelled", "cancelled", "cancelled"]);
  expect(signals.map(({ aborted }) => aborted)).toEqual([true, true]);
});

test("with memory for one open picture, every good photo converts", async () => {
  let refusals = 0;
  const codec = fixedCodec({
    async beforeOpen({ uri }) {
      await new Promise((resolve) => setTimeout(resolve, parseInt(uri) % 2 ? 0 : 1));
      if (codec.heldPixels > 0 && (refusals += 1)) throw new Error("out of memory");
    },
  });
  const { items } = await run(photos(6), { codec });
  expect(refusals).toBeGreaterThan(0);
  expect(states(items)).toEqual(Array(6).fill("done"));
});

test("a photo that fails alone is not tried again", async () => {
  const beforeOpen = jest.fn(() => Promise.reject(new Error("out of memory")));
  const { items } = await run(photos(2), { codec: fixedCodec({ beforeOpen, photosAtOnce: 1 }) });
  expect(states(items)).toEqual([REASONS.outOfMemory, REASONS.outOfMemory]);
  expect(beforeOpen).toHaveBeenCalledTimes(2);
});

describe("a step that never answers fails its photo, and the job goes on", () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ["setImmediate"] }));
  afterEach(() => jest.useRealTimers());

  const second =
    (step) =>
    (name, ...rest) =>
      name.startsWith("2") ? never() : step(name, ...rest);

  test.each([
    ["decoding", { codec: fixedCodec({ beforeOpen: ({ uri }) => uri === "2.jpg" && never() }) }],
    ["reading", { storage: (files) => ({ readSource: second(files.readSource) }) }],
    ["writing", { storage: (files) => ({ writeOutput: second(files.writeOutput) }) }],
  ])("%s", async (_, options) => {
    let items;
    run(photos(3), options).then((result) => ({ items } = result));
    for (let seconds = 0; seconds < 300 && !items; seconds += 1) {
      await new Promise(setImmediate);
      await jest.advanceTimersByTimeAsync(1000);
    }
    expect(states(items)).toEqual(["done", REASONS.noAnswer, "done"]);
  });
});
