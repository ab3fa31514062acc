import { finishedItem } from "../../testing/finishedItem.js";
import { resultLines, savingLine, summaryLine } from "./resultText.js";

const texts = (fields) => resultLines(finishedItem(fields)).map(({ text }) => text);
const CLEAN = ["No location found", "No camera or time data found"];
const NOT_CHECKED = { status: "notChecked" };

test("the saving gives the finished size in KB to one decimal, however large", () => {
  expect(savingLine(finishedItem())).toBe("3.9 MB → 480.6 KB");
  expect(savingLine(finishedItem({ sourceBytes: 2048, outputBytes: 2 ** 21 }))).toBe(
    "2.0 KB → 2048.0 KB",
  );
});

test.each([
  [{ finalQuality: 10 }, []],
  [{ sourceHadLocation: true }, ["Original contained a location"]],
  [{ isCapped: true }, ["Reduced to the 50 MP maximum"]],
  [{ reducedEdgePx: 320, targetMet: false }, ["Long edge reduced to 320 px", "Target not met"]],
])("a row with %j has the notes %j", (fields, notes) => {
  expect(texts(fields)).toEqual([...CLEAN, ...notes]);
});

test("a file that did not pass rules nothing out", () => {
  expect(texts({ check: { ...NOT_CHECKED, cameraOrTimeFound: true } })).toEqual([
    "Location not ruled out",
    "Camera or time data found",
  ]);
});

test("the original's location is good news only once it is proved gone", () => {
  const toneOf = (check) => resultLines(finishedItem({ sourceHadLocation: true, check }))[2].tone;
  expect([toneOf(), toneOf(NOT_CHECKED)]).toEqual(["good", "muted"]);
});

test("the summary counts and weighs what is ready, and accounts for the rest", () => {
  const ready = finishedItem();
  const others = [
    finishedItem({ check: NOT_CHECKED }),
    finishedItem({ targetMet: false }),
    { state: "failed" },
    { state: "cancelled" },
  ];
  expect(summaryLine([ready])).toBe("1 photo ready · 480.6 KB");
  expect(summaryLine([ready, ready, ready, ...others])).toBe(
    "3 of 7 photos ready · 1.4 MB · 1 did not pass · 1 over the size limit · 1 failed · 1 cancelled",
  );
  expect(summaryLine([{ state: "failed" }])).toBe("0 of 1 photo ready · 1 failed");
});
