import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { newCacheFile, phone } from "./phone.js";

const KOTLIN_MODULE =
  "node_modules/expo-image-picker/android/src/main/java/expo/modules/imagepicker/ImagePickerModule.kt";

const GPS_POINTER = 0x8825;
const RATIONAL = 5;
const EXIF_START = /II\*\0\x08\0\0\0|MM\0\*\0\0\0\x08/;

function withGpsZeroed(original) {
  const bytes = Buffer.from(original);
  const match = EXIF_START.exec(bytes.toString("latin1"));
  if (!match) return bytes;
  const tiff = bytes.subarray(match.index);
  const read = (at, size) =>
    match[0][0] === "I" ? tiff.readUIntLE(at, size) : tiff.readUIntBE(at, size);
  const entriesAt = (at) => Array.from({ length: read(at, 2) }, (_, index) => at + 2 + 12 * index);

  const pointer = entriesAt(read(4, 4)).find((entry) => read(entry, 2) === GPS_POINTER);
  for (const entry of pointer ? entriesAt(read(pointer + 8, 4)) : []) {
    const start = read(entry + 8, 4);
    if (read(entry + 2, 2) === RATIONAL) tiff.fill(0, start, start + 8 * read(entry + 4, 4));
  }
  return bytes;
}

function copyIntoCache(photo) {
  if (photo instanceof Error) throw photo;
  const { name, bytes } = photo;
  const extension = phone.isAndroid || !name ? ".jpeg" : path.extname(name).slice(0, 5);
  const file = newCacheFile("ImagePicker", randomUUID() + extension);
  fs.writeFileSync(file, phone.isAndroid ? withGpsZeroed(bytes) : bytes);
  return { uri: pathToFileURL(file).href, fileName: name };
}

const resultOf = (photos) => ({ canceled: !photos, assets: photos && photos.map(copyIntoCache) });

export async function launchImageLibraryAsync(options) {
  if (phone.isAndroid && phone.isPickerOpen) return resultOf(null);
  phone.pickerLaunches.push(options);
  phone.isPickerOpen = true;
  try {
    return resultOf(await phone.photosToPick);
  } finally {
    phone.isPickerOpen = false;
  }
}

/** For tests: Android destroys the activity. Only the patched module forgets its open pick. */
export function destroyActivity() {
  const kotlin = fs.readFileSync(KOTLIN_MODULE, "utf8");
  if (/OnActivityDestroys {\s*isPickerOpen = false/.test(kotlin)) phone.isPickerOpen = false;
}
