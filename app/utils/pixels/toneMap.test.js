import { toneMapToSrgb } from "./toneMap.js";

const mapped = (transfer, [r, g, b]) => [
  ...toneMapToSrgb(Uint16Array.of(r, g, b, 1023), { bitDepth: 10, transfer, primariesCode: 9 }),
];
const gray = (transfer, signal) => mapped(transfer, Array(3).fill(Math.round(signal * 1023)));

// Signal levels from ITU-R BT.2408: 38% is an 18% gray card in both, and diffuse white is 58% or 75%.
test.each([
  ["pq", 0.58],
  ["hlg", 0.75],
])("%s keeps black, mid-gray and white where SDR has them", (transfer, white) => {
  expect(gray(transfer, 0)).toEqual([0, 0, 0, 255]);
  expect(gray(transfer, 0.38)[1]).toBeGreaterThan(95);
  expect(gray(transfer, 0.38)[1]).toBeLessThan(120);
  expect(gray(transfer, white)[1]).toBeGreaterThan(215);
  expect(gray(transfer, 1)[1]).toBeGreaterThan(gray(transfer, white + 0.05)[1]);
  expect(new Set(gray(transfer, white).slice(0, 3)).size).toBe(1);
});

test("a very bright color keeps its hue instead of turning white", () => {
  const [red, green, blue] = mapped("pq", [900, 750, 600]);
  expect(red).toBeGreaterThan(245);
  expect(green).toBeLessThan(150);
  expect(blue).toBeLessThan(green);
});
