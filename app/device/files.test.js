import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { filesIn, newCacheFile, phone } from "../../testing/fakes/phone";
import { convertOnPhone, expectNothingLeftBut, outputOf } from "../../testing/phoneJob";
import { cameraJpeg, colorError, cutOut } from "../../testing/pictures";
import { useJobStore } from "../stores/jobStore";
import { BUILT_IN_PRESETS } from "../utils/presets/builtIns";
import { files } from "./files";
import { pickPhotos } from "./photoPicker";

const EMAIL = BUILT_IN_PRESETS[3];

let bytes;
beforeAll(async () => {
  bytes = await cameraJpeg();
});

const named = (...names) => names.map((name) => ({ name, bytes }));

test("any name gives a file of its own inside the outputs folder", async () => {
  const names = [
    "a.jpg",
    "a.jpg",
    "../../up.jpg",
    "50% [#1]? {x}.jpg",
    "🏠 дом.heic",
    `${"🙂".repeat(250)}.jpg`,
    null,
  ];
  const items = await convertOnPhone(EMAIL, named(...names));
  expect(items.map(({ outputName }) => outputName)).toEqual([
    "a_Email.jpg",
    "a_Email (2).jpg",
    "_.._up_Email.jpg",
    "50% [#1]_ {x}_Email.jpg",
    "🏠 дом_Email.jpg",
    `${"🙂".repeat(58)}_Email.jpg`,
    "photo_Email.jpg",
  ]);
  expectNothingLeftBut(items);
});

test("a later job never replaces a file that another app may still be reading", async () => {
  const [first] = await convertOnPhone(EMAIL, named("a.jpg"));
  const [second] = await convertOnPhone(EMAIL, [
    { name: "a.jpg", bytes: await cutOut(64, 64).png().toBuffer() },
  ]);
  expect(second.outputName).toBe("a_Email (2).jpg");
  expect(await colorError(outputOf(first))).toBeLessThan(8);
});

test("a pick that rejects leaves no copy of the photos before the bad one", async () => {
  phone.photosToPick = [...named("a.jpg"), new Error("Failed to read picked image")];
  await expect(pickPhotos()).rejects.toThrow();
  expect(filesIn(phone.cache)).toEqual([]);
});

test("a source outside the app's cache is never deleted", async () => {
  const original = path.join(phone.root, "cache-of-another-app.jpg");
  fs.writeFileSync(original, bytes);
  await useJobStore.getState().start([{ name: "a.jpg", uri: pathToFileURL(original).href }], EMAIL);
  expect(useJobStore.getState().jobs[0].items[0].state).toBe("done");
  expect(fs.readFileSync(original).equals(bytes)).toBe(true);
});

test("a source of 200 MB is read whole, though Android's Java heap cannot hold it", async () => {
  const file = newCacheFile("ImagePicker", "large.jpeg");
  const source = Buffer.alloc(200 * 1024 * 1024 - 3, "an odd run");
  fs.writeFileSync(file, source);
  expect(source.equals(await files.readSource(pathToFileURL(file).href))).toBe(true);
  expect(phone.handles.size).toBe(0);
});

test("the purge clears the outputs and the modules' leftovers, and nothing else", async () => {
  for (const folder of [
    "outputs",
    "scratch",
    "ImagePicker",
    "ImageManipulator",
    "DocumentPicker",
    "expo-sharing-tmp",
    "other",
  ]) {
    fs.writeFileSync(newCacheFile(folder, "left.jpg"), bytes);
  }
  await files.purge();
  expect(filesIn(phone.cache)).toEqual(["other/left.jpg"]);
});
