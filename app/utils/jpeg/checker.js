import { readJpegFindings } from "./findings.js";
import { embeddedProfile } from "./profileChunks.js";
import { segmentProblems } from "./segmentRules.js";
import { ofKind, readFrame, readSegments } from "./segments.js";

const REQUIRED = {
  start: "The file does not start as a JPEG.",
  frame: "The file does not state a picture size.",
  scan: "The file holds no picture data.",
  end: "The file has no end marker, so it is incomplete.",
};

/**
 * Judges a finished file from its bytes alone. Never throws.
 *
 * Returns a CheckResult. Each segment also has a `label` and a `problem` in plain words, and
 * `problems` names what the file as a whole lacks.
 */
export function checkJpeg(bytes, expected = {}) {
  const segments = readSegments(bytes);
  const profile = embeddedProfile(segments);
  const flags = segmentProblems(segments, { expected, profile });
  const problems = Object.keys(REQUIRED)
    .filter((kind) => ofKind(segments, kind).length === 0)
    .map((kind) => REQUIRED[kind]);
  const { width, height } = readFrame(segments);
  const findings = readJpegFindings(bytes, segments);

  return {
    status: problems.length === 0 && !flags.some(Boolean) ? "checked" : "notChecked",
    segments: segments.map(({ marker, offset, lengthBytes, label }, index) => ({
      marker,
      offset,
      lengthBytes,
      allowed: !flags[index],
      label,
      problem: flags[index],
    })),
    problems,
    locationFound: findings.hasLocation,
    cameraOrTimeFound: findings.hasCameraOrTime,
    orientation: findings.orientation,
    profileName: profile?.name ?? null,
    readWidth: width,
    readHeight: height,
  };
}
