import sharp from "sharp";
import { readCoding } from "./coding.js";
import { readSegments } from "./segments.js";

const gray = { create: { width: 64, height: 64, channels: 3, background: "#888" } };
const codingAt = async (quality) =>
  readCoding(readSegments(await sharp(gray).jpeg({ quality }).toBuffer()));

test("the step follows the quantization table, and is 1 for the finest", async () => {
  expect((await codingAt(100)).step).toBe(1);
  expect((await codingAt(25)).step).toBeCloseTo(2 * (await codingAt(50)).step);
});

test("metadata does not count as picture data", async () => {
  const tagged = await sharp(gray).withIccProfile("p3").jpeg({ quality: 50 }).toBuffer();
  expect(readCoding(readSegments(tagged)).scanBytes).toBeLessThan(100);
});

test("a file without a table says nothing", () => {
  expect(readCoding(readSegments(Uint8Array.of(0xff, 0xd8, 0xff, 0xd9)))).toBeNull();
});
