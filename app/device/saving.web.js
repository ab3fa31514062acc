import { outputFile } from "./files";
import { download } from "./web/download";

export const chooseSaveTarget = async () => async (path) => download(await outputFile(path));
