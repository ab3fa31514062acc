// Properties of the walk, checker, rebuilder and profile reader. The tests run a few hundred
// cases of each, and `npm run fuzz` a million.
import assert from "node:assert/strict";
import * as fc from "fast-check";
import { Failure } from "../app/utils/failures.js";
import { buildProfile } from "../app/utils/color/buildProfile.js";
import { checkJpeg } from "../app/utils/jpeg/checker.js";
import { chooseProfile } from "../app/utils/color/chooseProfile.js";
import { SRGB } from "../app/utils/color/colorSpaces.js";
import { readProfile } from "../app/utils/color/readProfile.js";
import { rebuildJpeg } from "../app/utils/jpeg/rebuild.js";
import {
  ADOBE,
  insertAt,
  iptc,
  IPTC_CITY,
  JFIF,
  join,
  profileChunk,
  withSegments,
  xmp,
} from "./fileParts.js";
import { cameraJpeg, detailed } from "./pictures.js";
import { curveTags, hdrProfile, vipsProfile, withTags } from "./profiles.js";

const SIZE = { width: 24, height: 16 };
const MARKER_CODES = [
  0x00, 0xc0, 0xc2, 0xc4, 0xd0, 0xd8, 0xd9, 0xda, 0xdb, 0xdd, 0xe0, 0xe1, 0xe2, 0xee, 0xfe, 0xff,
];

const edit = fc.record({
  at: fc.nat(),
  removed: fc.nat(8),
  overwrites: fc.boolean(),
  inserted: fc.oneof(
    fc.uint8Array({ maxLength: 4 }),
    fc.constantFrom([0], [0xff], [0, 0, 0, 0], [0xff, 0xff, 0xff, 0xff]),
    fc.tuple(fc.constant(0xff), fc.constantFrom(...MARKER_CODES), fc.nat(1), fc.nat(20)),
  ),
});

const applyEdit = (bytes, { at, removed, overwrites, inserted }) => {
  const start = at % (bytes.length + 1);
  return join(
    bytes.subarray(0, start),
    inserted,
    bytes.subarray(start + (overwrites ? inserted.length : removed)),
  );
};

const damaged = (samples) =>
  fc
    .tuple(
      fc.constantFrom(...samples),
      fc.array(edit, { maxLength: 4 }),
      fc.option(fc.nat(), { freq: 2 }),
      fc.nat(4),
    )
    .map(([sample, edits, cut, cutChance]) => {
      const bytes = edits.reduce(applyEdit, sample);
      return cut !== null && cutChance === 0 ? bytes.subarray(0, cut % (bytes.length + 1)) : bytes;
    });

function checkerHolds(bytes) {
  const { status, segments, locationFound, cameraOrTimeFound } = checkJpeg(bytes, SIZE);
  const end = segments.reduce((offset, segment) => {
    assert.equal(segment.offset, offset);
    assert.ok(segment.lengthBytes > 0);
    return offset + segment.lengthBytes;
  }, 0);
  assert.equal(end, bytes.length);
  if (status !== "checked") return;
  assert.match(
    segments.map(({ marker }) => marker).join(" "),
    /^SOI( (APP0|APP2|APP14|DQT|DHT|DRI|SOF\d+|SOS))+ EOI$/,
  );
  assert.ok(!locationFound && !cameraOrTimeFound);
}

function rebuilderHolds(bytes) {
  let rebuilt;
  try {
    rebuilt = rebuildJpeg(bytes, buildProfile(SRGB));
  } catch (error) {
    assert.ok(error instanceof Failure, error);
    return;
  }
  const { status, segments } = checkJpeg(rebuilt, SIZE);
  for (const { marker } of segments)
    assert.match(marker, /^(SOI|APP0|APP2|APP14|DQT|DHT|DRI|SOF\d+|SOS|EOI)$/);
  if (checkJpeg(bytes, SIZE).status === "checked") assert.equal(status, "checked");
}

function profileReaderHolds(bytes) {
  const profile = readProfile(bytes);
  if (!profile?.space) return;
  const written = readProfile(chooseProfile(profile.space, profile));
  assert.ok(written.isTight && written.space && written.bytes.length <= 4096);
}

export async function jpegProperties() {
  const picture = () => detailed(SIZE.width, SIZE.height);
  const p3 = await vipsProfile("p3");
  const baseline = await picture().jpeg().toBuffer();
  const jpegs = [
    insertAt(
      baseline,
      2,
      JFIF,
      profileChunk(p3.subarray(0, 200), 1, 2),
      profileChunk(p3.subarray(200), 2, 2),
      ADOBE,
    ),
    baseline,
    await picture().jpeg({ progressive: true }).toBuffer(),
    withSegments(
      await cameraJpeg(picture()),
      iptc(IPTC_CITY, "Oslo"),
      xmp("<photoshop:City>Oslo</photoshop:City>"),
    ),
  ];
  const profiles = [
    p3,
    Buffer.from(buildProfile(SRGB)),
    await hdrProfile(),
    withTags(p3, curveTags(8, Math.sqrt)),
  ];
  const anyJpeg = fc.oneof(
    { arbitrary: damaged(jpegs), weight: 9 },
    { arbitrary: fc.uint8Array(), weight: 1 },
  );

  return {
    "the checker's segments tile any bytes, and a checked file holds only allowed ones":
      fc.property(anyJpeg, checkerHolds),
    "the rebuilder refuses any bytes or gives a file of allowed segments": fc.property(
      anyJpeg,
      rebuilderHolds,
    ),
    "any profile with a color space gives a small, valid profile": fc.property(
      damaged(profiles),
      profileReaderHolds,
    ),
  };
}
