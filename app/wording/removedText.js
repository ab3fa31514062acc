import { isChecked } from "../utils/conversion/jobItem.js";

const KIND_NAMES = {
  makerBlock: "maker block",
  gainMap: "gain map",
  motionVideo: "motion video",
  contentCredentials: "content credentials",
};
const HIDDEN = "Android hides any coordinates before the app gets the photo";
const NOTHING = { topic: "note", text: "No private data was found in the original" };
const UNSURE = { topic: "missed", text: "Any of this may still be in the finished file" };

// Five decimals are about a meter.
const degrees = (angle, [positive, negative]) =>
  `${Math.abs(angle).toFixed(5)}° ${angle < 0 ? negative : positive}`;

const inDegrees = ({ latitude, longitude }) =>
  `${degrees(latitude, "NS")}, ${degrees(longitude, "EW")}`;

function listOfKinds(kinds) {
  const list = kinds.map((kind) => KIND_NAMES[kind] ?? kind).join(", ");
  return list.charAt(0).toUpperCase() + list.slice(1);
}

function originalFacts(item, pickerHidesLocation) {
  const { coordinates, place, camera, captureTime, otherKinds } = item.sourceDetails;
  const isLocationNameless = item.sourceHadLocation && !coordinates && !place;
  const isCameraNameless = item.sourceHadCameraOrTime && !camera && !captureTime;
  return [
    [
      "location",
      "Coordinates",
      coordinates ? inDegrees(coordinates) : pickerHidesLocation && HIDDEN,
    ],
    ["place", "Place", place],
    ["location", "Location", isLocationNameless && "Details of where it was taken"],
    ["camera", "Camera", camera],
    ["time", "Capture time", captureTime],
    ["camera", "Camera or time", isCameraNameless && "Device details or dates"],
    ["other", "Other data", listOfKinds(otherKinds)],
  ]
    .filter(([, , text]) => text)
    .map(([topic, label, text]) => ({ topic, label, text }));
}

/** What the original held, as a `title` and `{ topic, label, text }` facts. */
export function removedSection(item, { pickerHidesLocation }) {
  const found = originalFacts(item, pickerHidesLocation);
  // Only a Checked file proves that anything is gone.
  const title = isChecked(item) ? "Removed from the original" : "Found in the original";
  if (found.length === 0) return { title, facts: [NOTHING] };
  return { title, facts: isChecked(item) ? found : [...found, UNSURE] };
}
