import { useEffect, useState } from "react";
import { outputFile } from "./files";
import { thumbnailOf } from "./web/thumbnails";

/**
 * A blob URL of the stored file, for as long as it is shown. Null until then, or if it is gone.
 * A browser keeps a whole bitmap however small its view is, so a thumbnail is a small copy.
 */
export function useOutputUri(item, isThumbnail) {
  const { outputPath: path, outputWidth: width, outputHeight: height } = item;
  const [opened, setOpened] = useState(null);

  useEffect(() => {
    const shown = new AbortController();
    const opening = outputFile(path)
      .then((file) => (isThumbnail ? thumbnailOf(file, { width, height }, shown.signal) : file))
      .then(URL.createObjectURL, () => null);
    opening.then((uri) => shown.signal.aborted || setOpened({ path, uri }));
    return () => {
      shown.abort();
      opening.then(URL.revokeObjectURL);
    };
  }, [path, width, height, isThumbnail]);

  return opened?.path === path ? opened.uri : null;
}
