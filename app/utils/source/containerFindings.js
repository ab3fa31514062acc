import { combinedFindings, findingsOf } from "../metadata/findings.js";
import { readTagsAsync } from "../metadata/tags.js";
import { tagsInPngText } from "./pngText.js";

/** For every format but JPEG: ExifReader's `tags`, and the `findings` in them. */
export async function readContainerFindings(bytes) {
  const tags = await readTagsAsync(bytes);
  return { tags, findings: combinedFindings([tags, ...tagsInPngText(tags)].map(findingsOf)) };
}
