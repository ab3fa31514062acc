import { finishedItem } from "../../testing/finishedItem.js";
import { limitFacts } from "./reportText.js";

const limits = (fields, preset) => limitFacts(finishedItem(fields), preset).map(Object.values);

test("each limit of the preset is given with exact figures", () => {
  const size = ["met", "File size limit met", "492,182 of 512,000 bytes allowed"];
  const edge = ["met", "Long edge limit met", "1600 of 1600 px allowed"];
  expect(limits({}, { maxBytes: 512000, maxLongEdgePx: 1600 })).toEqual([size, edge]);
  expect(limits({}, { maxBytes: 512000, maxLongEdgePx: null })).toEqual([size]);
  expect(limits({}, { maxBytes: null, maxLongEdgePx: 1600 })).toEqual([edge]);
});

test("a missed limit says so", () => {
  const fields = { outputBytes: 20481, targetMet: false, reducedEdgePx: 1600 };
  expect(limits(fields, { maxBytes: 20480, maxLongEdgePx: 1599 })).toEqual([
    ["missed", "Target not met", "20,481 of 20,480 bytes allowed, 1 byte too many"],
    ["missed", "Long edge limit not met", "1600 of 1599 px allowed"],
    ["reduced", "Long edge reduced to 1600 px"],
  ]);
});

test("a file that could not be read meets no limit", () => {
  const unread = { outputWidth: 0, outputHeight: 0, outputBytes: 0 };
  expect(limits(unread, { maxBytes: 20480, maxLongEdgePx: 320 })).toEqual([
    ["missed", "Limits not confirmed", "No size could be read"],
  ]);
});
