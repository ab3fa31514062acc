// Color profiles for tests: libvips's own, and edits of them.
import sharp from "sharp";
import { join } from "./fileParts.js";

const uint32 = (value) => [value >>> 24, (value >>> 16) & 0xff, (value >>> 8) & 0xff, value & 0xff];

/** The profile that libvips ships as "srgb", "p3" or "cmyk". */
export async function vipsProfile(name) {
  const pixel = sharp({ create: { width: 1, height: 1, channels: 3, background: "gray" } });
  const tagged = await pixel
    .withIccProfile(name)
    .toColorspace(name === "cmyk" ? name : "srgb")
    .jpeg()
    .toBuffer();
  return (await sharp(tagged).metadata()).icc;
}

/** The profile with the tags in `changes` replaced or added, as `{ signature: bytes }`. */
export function withTags(profileBytes, changes) {
  const profile = Buffer.from(profileBytes);
  const tags = {};
  for (let at = 132; at < 132 + 12 * profile.readUInt32BE(128); at += 12) {
    const start = profile.readUInt32BE(at + 4);
    tags[profile.toString("latin1", at, at + 4)] = profile.subarray(
      start,
      start + profile.readUInt32BE(at + 8),
    );
  }
  const entries = Object.entries({ ...tags, ...changes });
  const table = [];
  const data = [];
  let length = 132 + 12 * entries.length;
  for (const [signature, tag] of entries) {
    table.push(signature, uint32(length), uint32(tag.length));
    data.push(join(tag, Buffer.alloc(-tag.length & 3)));
    length += data.at(-1).length;
  }
  const header = join(uint32(length), profile.subarray(4, 84), Buffer.alloc(44));
  return join(header, uint32(entries.length), ...table, ...data);
}

export const descriptionTag = (text) =>
  join("desc", uint32(0), uint32(text.length + 1), text, Buffer.alloc(79));

export function curveTags(pointCount, curve) {
  const points = Array.from({ length: pointCount }, (_, index) =>
    uint32(Math.round(curve(index / (pointCount - 1)) * 0xffff)).slice(2),
  );
  const tag = join("curv", uint32(0), uint32(pointCount), points.flat());
  return { rTRC: tag, gTRC: tag, bTRC: tag };
}

export const hdrProfile = async (transferCode = 16) =>
  withTags(await vipsProfile("p3"), {
    desc: descriptionTag("HDR"),
    cicp: join("cicp", uint32(0), [9, transferCode, 0, 1]),
  });
