import { finishedItem } from "../../testing/finishedItem.js";
import { removedSection } from "./removedText.js";

function lines(fields, pickerHidesLocation = false) {
  const { title, facts } = removedSection(finishedItem(fields), { pickerHidesLocation });
  return [title, ...facts.map(({ label, text }) => (label ? `${label}: ${text}` : text))];
}

const REMOVED = "Removed from the original";

test("the original's values are given in plain words", () => {
  const details = {
    coordinates: { latitude: -33.8567844, longitude: 151.2152967 },
    place: "Sydney, Australia",
    camera: "Apple iPhone 15",
    captureTime: "2026-03-31 14:22:33",
    otherKinds: ["keywords", "makerBlock", "contentCredentials"],
  };
  expect(lines({ sourceHadLocation: true, sourceHadCameraOrTime: true, details })).toEqual([
    REMOVED,
    "Coordinates: 33.85678° S, 151.21530° E",
    "Place: Sydney, Australia",
    "Camera: Apple iPhone 15",
    "Capture time: 2026-03-31 14:22:33",
    "Other data: Keywords, maker block, content credentials",
  ]);
});

test("a Yes in the table always has a line, even with no value to show", () => {
  expect(lines({ sourceHadLocation: true, sourceHadCameraOrTime: true })).toEqual([
    REMOVED,
    "Location: Details of where it was taken",
    "Camera or time: Device details or dates",
  ]);
});

test("a clean original is called clean only where the system hides nothing", () => {
  expect(lines({})).toEqual([REMOVED, "No private data was found in the original"]);
  expect(lines({}, true)).toEqual([REMOVED, expect.stringMatching(/^Coordinates: Android hides/)]);
});

test("nothing is called removed from a file that did not pass", () => {
  expect(lines({ check: { status: "notChecked" }, details: { place: "Bern" } })).toEqual([
    "Found in the original",
    "Place: Bern",
    "Any of this may still be in the finished file",
  ]);
});
