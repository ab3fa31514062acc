import { failingAs, REASONS } from "../failures.js";
import { admitFile, describeSource } from "../source/describeSource.js";
import { SNIFF_BYTES } from "../source/sniffFormat.js";

/** What the original is, from its bytes. */
export const readSource = (uri, files) =>
  failingAs(REASONS.unreadable, async () => {
    const file = await files.peekSource(uri, SNIFF_BYTES);
    const format = admitFile(file);
    return { uri, size: file.size, ...(await describeSource(await files.readSource(uri), format)) };
  });
