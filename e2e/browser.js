import fs from "node:fs";
import path from "node:path";

function findChromium() {
  const folders = process.env.PATH.split(path.delimiter);
  const found = ["chromium", "chromium-browser", "google-chrome"]
    .flatMap((name) => folders.map((folder) => path.join(folder, name)))
    .find((file) => fs.existsSync(file));
  if (!found) throw new Error("No Chromium on PATH. Install it, or set CHROMIUM to its full path.");
  return found;
}

export const launchOptions = { executablePath: process.env.CHROMIUM ?? findChromium() };

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };
