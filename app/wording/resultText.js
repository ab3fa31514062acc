import { FORMAT_NAMES } from "../utils/source/sniffFormat.js";
import { describeOrientation } from "../utils/source/orientation.js";
import { countOf, formatDimensions, formatKilobytes } from "../utils/units.js";
import { isChecked, isDone } from "../utils/conversion/jobItem.js";

const LOW_QUALITY = 30;

// Finding nothing proves nothing in a file whose every byte is not accounted for.
function finding(isFound, item, words) {
  if (isFound) return { tone: "bad", ...words.found };
  return isChecked(item) ? { tone: "good", ...words.absent } : { tone: "bad", ...words.unsure };
}

const locationFinding = (item) =>
  finding(item.check.locationFound, item, {
    found: { text: "Location found", answer: "Yes" },
    absent: { text: "No location found", answer: "No" },
    unsure: { text: "Location not ruled out", answer: "Not ruled out" },
  });

const cameraFinding = (item) =>
  finding(item.check.cameraOrTimeFound, item, {
    found: { text: "Camera or time data found", answer: "Yes" },
    absent: { text: "No camera or time data found", answer: "No" },
    unsure: { text: "Camera or time data not ruled out", answer: "Not ruled out" },
  });

const dimensionsOf = ({ outputWidth, outputHeight }) =>
  outputWidth ? formatDimensions(outputWidth, outputHeight) : "Size unknown";

export const sizeLine = (item) => `${dimensionsOf(item)} · ${formatKilobytes(item.outputBytes)}`;

/** The `{ topic, tone, text }` lines under a finished photo's name. */
export function resultLines(item) {
  const isRough = item.targetMet && item.finalQuality < LOW_QUALITY;
  return [
    { topic: "location", ...locationFinding(item) },
    { topic: "camera", ...cameraFinding(item) },
    { topic: "profile", text: item.check.profileName ?? "No color profile" },
    item.sourceHadLocation && {
      topic: "note",
      tone: "accent",
      text: "Original contained a location",
    },
    item.reducedEdgePx && {
      topic: "reduced",
      tone: "accent",
      text: `Long edge reduced to ${item.reducedEdgePx} px`,
    },
    !item.targetMet && { topic: "missed", tone: "bad", text: "Target not met" },
    isRough && { topic: "tip", text: "A pixel limit would give a cleaner picture" },
  ].filter(Boolean);
}

/** The report's `[label, before, after]` rows. */
export function comparisonRows(item, { pickerHidesLocation }) {
  const { check } = item;
  const noLocation = pickerHidesLocation ? "Hidden by the system" : "No";
  return [
    ["Dimensions", formatDimensions(item.sourceWidth, item.sourceHeight), dimensionsOf(item)],
    ["File size", countOf(item.sourceBytes, "byte"), countOf(item.outputBytes, "byte")],
    ["Format", FORMAT_NAMES[item.sourceFormat], check.readWidth ? FORMAT_NAMES.jpeg : "Unknown"],
    ["Color profile", item.sourceProfile ?? "None", check.profileName ?? "None"],
    ["Location", item.sourceHadLocation ? "Yes" : noLocation, locationFinding(item).answer],
    ["Camera/time", item.sourceHadCameraOrTime ? "Yes" : "No", cameraFinding(item).answer],
    [
      "Orientation",
      describeOrientation(item.sourceOrientation),
      describeOrientation(check.orientation),
    ],
  ];
}

export function summaryLine(items) {
  const count = (matches) => items.filter(matches).length;
  const exceptions = [
    [count((item) => isDone(item) && !isChecked(item)), "did not pass"],
    [count((item) => isDone(item) && !item.targetMet), "over the size limit"],
    [count((item) => item.state === "failed"), "failed"],
    [count((item) => item.state === "cancelled"), "cancelled"],
  ];
  return [
    `${count(isChecked)} of ${countOf(items.length, "photo")} checked`,
    ...exceptions.filter(([number]) => number > 0).map((parts) => parts.join(" ")),
  ].join(" · ");
}
