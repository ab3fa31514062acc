/** A JobItem for a photo that was just picked. */
export const pendingItem = (id, { name, uri }) => ({
  id,
  sourceName: name ?? "",
  sourceUri: uri,
  sourceBytes: 0,
  sourceWidth: 0,
  sourceHeight: 0,
  sourceFormat: "",
  sourceHadLocation: false,
  sourceHadCameraOrTime: false,
  sourceProfile: null,
  sourceOrientation: null,
  sourceDetails: null,
  state: "pending",
  outputPath: null,
  outputName: null,
  outputWidth: 0,
  outputHeight: 0,
  outputBytes: 0,
  outputFingerprint: null,
  finalQuality: 0,
  reducedEdgePx: null,
  isCapped: false,
  targetMet: false,
  check: null,
  selected: false,
  error: null,
});

export const sourceFields = (source) => ({
  sourceBytes: source.size,
  sourceWidth: source.width,
  sourceHeight: source.height,
  sourceFormat: source.format,
  sourceHadLocation: source.hasLocation,
  sourceHadCameraOrTime: source.hasCameraOrTime,
  sourceProfile: source.profile?.name ?? null,
  sourceOrientation: source.orientation,
  sourceDetails: source.details,
});

export const isDone = (item) => item.state === "done";
export const isChecked = (item) => isDone(item) && item.check.status === "checked";

/** iOS gives no name for some photos. */
export const displayName = (item) => item.sourceName || "Photo";
