// Stands in for both expo-sharing (named exports) and react-native-share (the default one).
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { phone } from "./phone.js";

let isOpen = false;

async function showSheet(uris) {
  if (isOpen) throw new Error("Another share request is being processed now.");
  const paths = uris.map((uri) => fileURLToPath(uri));
  phone.sheets.push(
    paths.map((file) => ({ name: path.basename(file), bytes: fs.readFileSync(file) })),
  );
  isOpen = true;
  await new Promise((resolve) => setTimeout(resolve, 10));
  isOpen = false;
}

export const isAvailableAsync = async () => phone.canShare;
export const shareAsync = (uri) => showSheet([uri]);

export default {
  async open({ urls, failOnCancel = true }) {
    if (!phone.hasMultiShare) throw new Error("'RNShare' could not be found");
    await showSheet(urls);
    // The fake user always closes the sheet.
    if (failOnCancel) throw new Error("User did not share");
  },
};
