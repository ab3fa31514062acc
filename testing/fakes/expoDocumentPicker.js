import fs from "node:fs";
import { pathToFileURL } from "node:url";
import { newCacheFile, phone } from "./phone.js";

export async function getDocumentAsync() {
  if (phone.documentToPick === null) return { canceled: true, assets: null };
  const file = newCacheFile("DocumentPicker", "picked.json");
  fs.writeFileSync(file, phone.documentToPick);
  return { canceled: false, assets: [{ uri: pathToFileURL(file).href }] };
}
