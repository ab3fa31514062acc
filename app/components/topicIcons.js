/** The icon for each `topic` that app/wording gives a line. */
export const TOPIC_ICONS = {
  location: "location-outline",
  place: "map-outline",
  camera: "camera-outline",
  time: "time-outline",
  other: "layers-outline",
  removed: "checkmark-done",
  note: "information-circle-outline",
  reduced: "contract-outline",
  met: "checkmark-circle",
  missed: "warning",
};
