import { jpegOfSize } from "../../testing/fakes/fixedCodec";
import { phone, resetPhone } from "../../testing/fakes/phone";
import { convertOnPhone, expectNothingLeftBut } from "../../testing/phoneJob";
import { cameraJpeg, cutOut, quarters } from "../../testing/pictures";
import { useJobStore } from "../stores/jobStore";
import { REASONS } from "../utils/failures";
import { BUILT_IN_PRESETS } from "../utils/presets/builtIns";

const EMAIL = BUILT_IN_PRESETS[3];

let bytes;
beforeAll(async () => {
  bytes = await cameraJpeg();
});

const named = (...names) => names.map((name) => ({ name, bytes }));

test("a disk that fills at any write fails the rest cleanly and keeps what was finished", async () => {
  const photos = [
    ...named("a.jpg"),
    { name: "b.png", bytes: await cutOut(64, 64).png().toBuffer() },
    ...named("c.jpg"),
  ];
  await convertOnPhone(EMAIL, photos);
  const allWrites = phone.writes;
  expect(allWrites).toBeGreaterThanOrEqual(10);

  for (let writes = 0; writes < allWrites; writes += 1) {
    resetPhone(phone.isAndroid ? "android" : "ios");
    phone.writesUntilFull = writes;
    const items = await convertOnPhone(EMAIL, photos);
    expect(items.map(({ state }) => state)).toContain("failed");
    for (const item of items) {
      if (item.state === "done") expect(item.check.status).toBe("checked");
      else expect(item.error).toMatch(/storage/);
    }
    expectNothingLeftBut(items);
  }
});

test("bad sources each get their reason, and the job goes on", async () => {
  const items = await convertOnPhone(EMAIL, [
    { name: "empty.jpg", bytes: Buffer.alloc(0) },
    { name: "cut.jpg", bytes: bytes.subarray(0, bytes.length - 500) },
    { name: "notes.jpg", bytes: Buffer.from("a shopping list") },
    { name: "raw.jpeg", bytes: await quarters().tiff().toBuffer() },
    { name: "huge.jpg", bytes: jpegOfSize(40000, 25000) },
    { name: "garbled.png", bytes: (await quarters().png().toBuffer()).fill(7, 24, 29) },
    { name: "really-a-png.jpg", bytes: await quarters().png().toBuffer() },
  ]);
  expect(items.map(({ error }) => error)).toEqual([
    REASONS.empty,
    REASONS.truncated,
    REASONS.unsupported,
    REASONS.unsupported,
    expect.stringContaining("too large"),
    REASONS.unsupported,
    null,
  ]);
  expect(phone.decodes).toHaveLength(1);
  expectNothingLeftBut(items);
});

test("lack of memory has a message of its own", async () => {
  phone.maxImagePixels = 0;
  const items = await convertOnPhone(EMAIL, named("a.jpg"));
  expect(items[0].error).toBe(REASONS.outOfMemory);
  expectNothingLeftBut(items);
});

test("cancelling leaves no copy, trial file or handle of the photos that were left", async () => {
  phone.onSave = useJobStore.getState().cancel;
  const items = await convertOnPhone(EMAIL, named("1.jpg", "2.jpg", "3.jpg", "4.jpg", "5.jpg"));
  expect(items.map(({ state }) => state)).toEqual(["done", ...Array(4).fill("cancelled")]);
  expectNothingLeftBut(items);
});

test("200 photos hold no more pixels at once than one needs", async () => {
  const items = await convertOnPhone(
    EMAIL,
    named(...Array.from({ length: 200 }, (_, index) => `${index}.jpg`)),
  );
  expect(items.filter(({ selected }) => selected)).toHaveLength(200);
  expect(phone.peakImagePixels).toBeLessThanOrEqual(2 * 640 * 480);
  expectNothingLeftBut(items);
});

test("with memory for one photo, all of them convert", async () => {
  phone.maxImagePixels = 2 * 640 * 480;
  const items = await convertOnPhone(EMAIL, named(..."123456"));
  expect(items.map(({ state }) => state)).toEqual(Array(6).fill("done"));
});

test("a throw in the runner still ends the job, with its finished photos", async () => {
  const stopListening = useJobStore.subscribe(({ jobs }) => {
    if (jobs[0].items[1].state !== "processing") return;
    stopListening();
    throw new Error("A listener broke");
  });
  const items = await convertOnPhone(EMAIL, named("1.jpg", "2.jpg", "3.jpg"));
  expect(useJobStore.getState().jobs[0].state).toBe("done");
  expect(items.map(({ error }) => error)).toEqual([null, REASONS.jobBroke, REASONS.jobBroke]);
  expectNothingLeftBut(items);
});
