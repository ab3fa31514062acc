import { newId } from "./ids";
import { chooseFiles } from "./web/chooseFiles";
import { pickedFiles } from "./web/pickedFiles";

export const pickerHidesLocation = false;

export async function pickPhotos() {
  const files = await chooseFiles({ accept: "image/*,.heic,.heif", multiple: true });
  return files.map((file) => {
    const uri = `picked:${newId()}`;
    pickedFiles.set(uri, file);
    return { uri, name: file.name };
  });
}
