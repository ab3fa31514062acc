import fs from "node:fs";
import { fileURLToPath } from "node:url";
import { pickPhotos } from "../app/device/photoPicker";
import { useJobStore } from "../app/stores/jobStore";
import { filesIn, phone } from "./fakes/phone";

/** Picks `{ name, bytes }` photos and runs the job through the phone code. Returns its items. */
export async function convertOnPhone(preset, photos) {
  phone.photosToPick = photos;
  await useJobStore.getState().start(await pickPhotos(), preset);
  return useJobStore.getState().jobs[0].items;
}

export const outputOf = (item) => fs.readFileSync(fileURLToPath(item.outputPath));

/** Asserts that the cache holds the finished files of `items` and nothing else, and no handle is open. */
export function expectNothingLeftBut(items) {
  const finished = items
    .filter(({ state }) => state === "done")
    .map(({ outputName }) => `outputs/${outputName}`);
  expect(filesIn(phone.cache)).toEqual(finished.sort());
  expect(phone.handles.size).toBe(0);
}
