// Valid pictures with far more metadata than picture. Each names the place "Oslo" at its very end.
import { insertAt, join, pngChunk, segment, withSegments, xmpPacket } from "./fileParts.js";
import { quarters } from "./pictures.js";

const CITY = "<photoshop:City>Oslo</photoshop:City>";
const PART_BYTES = 65400;
const END_CHUNK_BYTES = 12;

/** Photoshop lists every document that was ever pasted in: 6 MB for 100,000 of them. */
export function bloatedXmp(ancestors = 100000) {
  const items = Array.from(
    { length: ancestors },
    (_, index) => `  <rdf:li>xmp.did:${index.toString(16).padStart(32, "0")}</rdf:li>\n`,
  );
  return xmpPacket(
    `<photoshop:DocumentAncestors><rdf:Bag>${items.join("")}</rdf:Bag></photoshop:DocumentAncestors>${CITY}`,
  );
}

/** The segments in which a JPEG holds a packet that is too long for one. */
export function extendedXmp(packet, partBytes = PART_BYTES) {
  const bytes = Buffer.from(packet);
  return Array.from({ length: Math.ceil(bytes.length / partBytes) }, (_, index) => {
    const start = index * partBytes;
    const place = Buffer.alloc(8);
    place.writeUInt32BE(bytes.length);
    place.writeUInt32BE(start, 4);
    const part = bytes.subarray(start, start + partBytes);
    return segment(0xe1, "http://ns.adobe.com/xmp/extension/\0", "A".repeat(32), place, part);
  });
}

const xmpChunk = (packet) => pngChunk("iTXt", join("XML:com.adobe.xmp\0\0\0\0\0", packet));

async function pngEndingIn(...chunks) {
  const png = await quarters().png().toBuffer();
  return insertAt(png, png.length - END_CHUNK_BYTES, ...chunks);
}

export const jpegWithBloatedXmp = async () =>
  withSegments(await quarters().jpeg().toBuffer(), ...extendedXmp(bloatedXmp()));

export const pngWithBloatedXmp = () => pngEndingIn(xmpChunk(bloatedXmp()));

export function pngOfMillionChunks(type = "tEXt", data = "Comment\0x") {
  const chunk = pngChunk(type, join(data));
  return pngEndingIn(Buffer.alloc(1e6 * chunk.length, chunk), xmpChunk(xmpPacket(CITY)));
}
