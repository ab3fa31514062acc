import * as fc from "fast-check";
import { seededRandom } from "../../../testing/pictures.js";
import { libjpegSetting } from "./qualityScale.js";
import { findBestFit } from "./search.js";
import { sampleOfOriginal } from "./sizeModel.js";
import { shrinkLadder } from "./sizing.js";

const MAX_ENCODES = 19;

// The rule as it is written, with no shortcut. `bytesAt` takes an edge and the encoder's setting.
function literalAnswer(longEdge, maxBytes, bytesAt) {
  for (let edge = longEdge; ; edge = Math.max(320, Math.floor(edge * 0.9))) {
    for (let quality = 90; quality >= 10; quality -= 1) {
      if (bytesAt(edge, libjpegSetting(quality)) <= maxBytes) return { edge, quality };
    }
    if (edge <= 320) return { edge, quality: 10 };
  }
}

async function search(longEdge, limit, bytesAt) {
  const source = { width: longEdge, height: Math.ceil(longEdge * 0.75) };
  const ladder = shrinkLadder(source, longEdge);
  const encodes = [];
  const { step, quality, file } = await findBestFit({
    ladder,
    limit,
    firstSample: sampleOfOriginal(source),
    async encode({ width }, tried) {
      encodes.push(`${width} px at ${libjpegSetting(tried)}`);
      return { length: bytesAt(width, libjpegSetting(tried)) };
    },
  });
  expect(new Set(encodes).size).toBe(encodes.length);
  return { edge: ladder[step].width, quality, bytes: file.length, encodes: encodes.length };
}

// Rising in both edge and quality, with plateaus and cliffs that no model would expect.
function risingCurve({ seed, edgeExponent, steepness, cliffs, scale }) {
  const random = seededRandom(seed);
  let level = 0;
  const byQuality = Array.from({ length: 91 }, () => (level += random() ** cliffs * steepness));
  const edgeCliff = 320 + random() * 5000;
  return (edge, quality) =>
    Math.ceil(
      600 +
        scale *
          (edge / 1000) ** edgeExponent *
          (edge > edgeCliff ? cliffs : 1) *
          Math.exp(byQuality[quality]),
    );
}

const between = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const curve = fc.record({
  seed: fc.nat(),
  edgeExponent: between(0, 3),
  steepness: between(0, 0.3),
  cliffs: between(1, 30),
  scale: between(1, 60000),
});
const longEdge = fc.oneof(fc.integer({ min: 1, max: 9000 }), fc.integer({ min: 9000, max: 65500 }));
const maxBytes = fc.oneof(
  fc.integer({ min: 20480, max: 1e6 }),
  fc.integer({ min: 20480, max: 20971520 }),
);

test("on any rising curve it gives the literal answer within the encode budget", async () => {
  const property = fc.asyncProperty(longEdge, maxBytes, curve, async (edge, limit, shape) => {
    const bytesAt = risingCurve(shape);
    const found = await search(edge, limit, bytesAt);
    expect(found).toMatchObject(literalAnswer(edge, limit, bytesAt));
    expect(found.encodes).toBeLessThanOrEqual(MAX_ENCODES);
  });
  await fc.assert(property, { seed: 5, numRuns: 3000 });
});

test("it keeps the budget against sizes that mislead it at every step", async () => {
  // Every file is a byte from the limit, so each prediction is the nearest candidate.
  for (let answer = 320; answer <= 65500; answer = Math.ceil(answer * 1.1)) {
    for (const bestSetting of [30, 31, 47, 64, 89, 90]) {
      const bytesAt = (edge, setting) => (edge <= answer && setting <= bestSetting ? 50000 : 50001);
      const found = await search(65500, 50000, bytesAt);
      expect(found).toMatchObject(literalAnswer(65500, 50000, bytesAt));
      expect(found.encodes).toBeLessThanOrEqual(MAX_ENCODES);
    }
  }
});

test("on a bumpy curve it is over the limit only at the smallest attempt", async () => {
  const property = fc.asyncProperty(longEdge, maxBytes, curve, async (edge, limit, shape) => {
    const smooth = risingCurve(shape);
    const bump = (width, quality) =>
      0.6 + 0.8 * seededRandom(Math.imul(width * 91 + quality, 2654435761))();
    const found = await search(
      edge,
      limit,
      (width, quality) => smooth(width, quality) * bump(width, quality),
    );
    if (found.bytes > limit)
      expect(found).toMatchObject({ edge: Math.min(edge, 320), quality: 10 });
    expect(found.encodes).toBeLessThanOrEqual(MAX_ENCODES);
  });
  await fc.assert(property, { seed: 6, numRuns: 1000 });
});

test("without a size limit it encodes once, at quality 90", async () => {
  expect(await search(8000, Infinity, () => 9e7)).toMatchObject({
    edge: 8000,
    quality: 90,
    encodes: 1,
  });
});
