import { Directory, File } from "expo-file-system";
import { nameClaimer } from "../utils/conversion/freeName";
import { writeWholeOrNothing } from "./phone/cacheFolders";

/**
 * Asks where to save. Resolves to a function that saves one finished file there and never replaces
 * another, or to null if the user cancels.
 */
export async function chooseSaveTarget() {
  const folder = await Directory.pickDirectoryAsync().catch((error) => {
    if (/cancel/i.test(`${error.code} ${error.message}`)) return null;
    throw error;
  });
  if (!folder) return null;

  const claimName = nameClaimer(folder.list().map(({ name }) => name));
  return async (path) => {
    const output = new File(path);
    const bytes = await output.bytes();
    await writeWholeOrNothing(folder.createFile(claimName(output.name), "image/jpeg"), bytes);
  };
}
