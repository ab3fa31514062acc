import { isChecked, isDone } from "../utils/conversion/jobItem.js";
import { MAX_PIXELS } from "../utils/conversion/sizing.js";
import { countOf, formatDimensions, formatKilobytes, MB } from "../utils/units.js";

export const TARGET_MISSED = "Target not met";

// Finding nothing proves nothing in a file whose every byte is not accounted for.
function finding(isFound, item, words) {
  if (isFound) return { tone: "bad", text: words.found, answer: "Yes" };
  if (isChecked(item)) return { tone: "good", text: words.absent, answer: "No" };
  return { tone: "bad", text: words.unsure, answer: "Not ruled out" };
}

export const locationFinding = (item) =>
  finding(item.check.locationFound, item, {
    found: "Location found",
    absent: "No location found",
    unsure: "Location not ruled out",
  });

export const cameraFinding = (item) =>
  finding(item.check.cameraOrTimeFound, item, {
    found: "Camera or time data found",
    absent: "No camera or time data found",
    unsure: "Camera or time data not ruled out",
  });

const roughSize = (bytes) =>
  bytes < MB ? formatKilobytes(bytes) : `${(bytes / MB).toFixed(1)} MB`;

/** False for a file that was read back without a picture size. */
export const hasPicture = (item) => isDone(item) && item.outputWidth * item.outputHeight > 0;

export const dimensionsOf = (item) =>
  hasPicture(item) ? formatDimensions(item.outputWidth, item.outputHeight) : "Size unknown";

/** As in "3.9 MB → 481.0 KB". */
export const savingLine = (item) =>
  `${roughSize(item.sourceBytes)} → ${formatKilobytes(item.outputBytes)}`;

/** Why the picture has fewer pixels than its preset allows, if it has. */
export const shrinkLines = (item) =>
  [
    item.isCapped && `Reduced to the ${MAX_PIXELS / 1e6} MP maximum`,
    item.reducedEdgePx && `Long edge reduced to ${item.reducedEdgePx} px`,
  ].filter(Boolean);

/** The `{ topic, tone, text }` lines at the foot of a finished photo's row. */
export const resultLines = (item) =>
  [
    { topic: "location", ...locationFinding(item) },
    { topic: "camera", ...cameraFinding(item) },
    item.sourceHadLocation && {
      topic: isChecked(item) ? "removed" : "note",
      tone: isChecked(item) ? "good" : "muted",
      text: "Original contained a location",
    },
    ...shrinkLines(item).map((text) => ({ topic: "reduced", tone: "accent", text })),
    !item.targetMet && { topic: "missed", tone: "bad", text: TARGET_MISSED },
  ].filter(Boolean);

const joined = (parts) => parts.filter(Boolean).join(" · ");

/** As in "5 of 6 photos ready · 2.4 MB". The size is that of the ready files. */
export function readyLine(items) {
  const ready = items.filter((item) => isChecked(item) && item.targetMet);
  const photos = countOf(items.length, "photo");
  return joined([
    ready.length === items.length ? `${photos} ready` : `${ready.length} of ${photos} ready`,
    ready.length > 0 && roughSize(ready.reduce((sum, item) => sum + item.outputBytes, 0)),
  ]);
}

/** What became of the photos that are not ready, as in "1 failed · 2 cancelled". */
export function exceptionsLine(items) {
  const counted = (words, matches) =>
    items.some(matches) && `${items.filter(matches).length} ${words}`;
  return joined([
    counted("did not pass", (item) => isDone(item) && !isChecked(item)),
    counted("over the size limit", (item) => isDone(item) && !item.targetMet),
    counted("failed", (item) => item.state === "failed"),
    counted("cancelled", (item) => item.state === "cancelled"),
  ]);
}

export const summaryLine = (items) => joined([readyLine(items), exceptionsLine(items)]);
