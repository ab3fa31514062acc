// Stands in for both expo-sharing (named exports) and react-native-share (the default one).
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { newCacheFile, phone } from "./phone.js";

const PREFERRED_EXTENSIONS = {
  "public.jpeg": ".jpeg",
  "image/jpeg": ".jpeg",
  "public.json": ".json",
  "application/json": ".json",
};

async function showSheet(paths) {
  phone.sheets.push(
    paths.map((file) => ({ name: path.basename(file), bytes: fs.readFileSync(file) })),
  );
  await new Promise((resolve) => phone.sheetsReportBack && setTimeout(resolve, 10));
}

// iOS makes a declared type stick by adding its extension to a staged copy.
function stagedAs(type, file) {
  const extension = PREFERRED_EXTENSIONS[type];
  if (!extension || extension === path.extname(file)) return file;
  const staged = newCacheFile("expo-sharing-tmp", path.basename(file) + extension);
  fs.copyFileSync(file, staged);
  return staged;
}

export const isAvailableAsync = async () => phone.canShare;

export async function shareAsync(uri, { UTI, mimeType } = {}) {
  const file = fileURLToPath(uri);
  if (!phone.isAndroid) return showSheet([stagedAs(UTI ?? mimeType, file)]);

  if (phone.isSheetOpen && phone.isExpoGo) {
    throw new Error("Another share request is being processed now.");
  }
  phone.isSheetOpen = true;
  await showSheet([file]);
  phone.isSheetOpen = false;
}

export default {
  async open({ urls, failOnCancel = true }) {
    if (phone.isExpoGo) throw new Error("'RNShare' could not be found");
    await showSheet(urls.map((uri) => fileURLToPath(uri)));
    // The fake user always closes the sheet.
    if (failOnCancel) throw new Error("User did not share");
  },
};
