import { describeOrientation } from "../utils/source/orientation.js";
import { FORMAT_NAMES } from "../utils/source/sniffFormat.js";
import { countOf, formatDimensions } from "../utils/units.js";
import {
  cameraFinding,
  dimensionsOf,
  hasPicture,
  locationFinding,
  shrinkLines,
  TARGET_MISSED,
} from "./resultText.js";

const UNREAD = { topic: "missed", label: "Limits not confirmed", text: "No size could be read" };

function sizeLimit({ outputBytes, targetMet }, maxBytes) {
  const used = `${outputBytes.toLocaleString("en-US")} of ${countOf(maxBytes, "byte")} allowed`;
  if (targetMet) return { topic: "met", label: "File size limit met", text: used };
  const excess = countOf(outputBytes - maxBytes, "byte");
  return { topic: "missed", label: TARGET_MISSED, text: `${used}, ${excess} too many` };
}

function edgeLimit({ outputWidth, outputHeight }, maxEdge) {
  const edge = Math.max(outputWidth, outputHeight);
  const text = `${edge} of ${maxEdge} px allowed`;
  return edge <= maxEdge
    ? { topic: "met", label: "Long edge limit met", text }
    : { topic: "missed", label: "Long edge limit not met", text };
}

/** A `{ topic, label, text }` for each of the preset's limits, from the file as it was read back. */
export function limitFacts(item, { maxBytes, maxLongEdgePx }) {
  if (!hasPicture(item)) return [UNREAD];
  return [
    maxBytes && sizeLimit(item, maxBytes),
    maxLongEdgePx && edgeLimit(item, maxLongEdgePx),
    ...shrinkLines(item).map((text) => ({ topic: "reduced", text })),
  ].filter(Boolean);
}

/** The table's `[label, before, after]` rows. */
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
