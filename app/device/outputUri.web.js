import { useEffect, useState } from "react";
import { outputFile } from "./files";

/** A blob URL of the stored file, for as long as it is shown. Null until then, or if it is gone. */
export function useOutputUri(path) {
  const [opened, setOpened] = useState(null);

  useEffect(() => {
    const opening = outputFile(path).then(URL.createObjectURL, () => null);
    opening.then((uri) => setOpened({ path, uri }));
    return () => opening.then(URL.revokeObjectURL);
  }, [path]);

  return opened?.path === path ? opened.uri : null;
}
