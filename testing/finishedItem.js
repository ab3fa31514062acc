import { pendingItem } from "../app/utils/conversion/jobItem.js";

const NO_DETAILS = {
  coordinates: null,
  place: null,
  camera: null,
  captureTime: null,
  otherKinds: [],
};

/** A Checked JobItem from a clean original, with `fields`, `check` and `details` laid over it. */
export const finishedItem = ({ check, details, ...fields } = {}) => ({
  ...pendingItem("1", { name: "a.jpg", uri: "a.jpg" }),
  state: "done",
  sourceBytes: 4089446,
  sourceDetails: { ...NO_DETAILS, ...details },
  outputWidth: 1200,
  outputHeight: 1600,
  outputBytes: 492182,
  targetMet: true,
  check: { status: "checked", locationFound: false, cameraOrTimeFound: false, ...check },
  ...fields,
});
