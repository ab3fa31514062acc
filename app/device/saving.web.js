import { download } from "./web/download";

export const chooseSaveTarget = async () => (name, bytes) =>
  download(new File([bytes], name, { type: "image/jpeg" }));
