// Judges finished files with ExifTool and libvips, which share no code with the app.
import { execFile } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { MINIATURE_SIDE } from "./miniatures.js";

// A clean environment: loading sharp points libvips away from its own format modules.
const env = { PATH: process.env.PATH };
export const run = (command, args) =>
  promisify(execFile)(command, args, { env, maxBuffer: 2 ** 26 });

const HARMLESS_GROUP =
  /^(SourceFile$|ExifTool:ExifToolVersion|System:|JFIF:|ICC|Adobe:|Composite:(ImageSize|Megapixels))/;
const STRUCTURE_TAG =
  /^File:(FileType|FileTypeExtension|MIMEType|ImageWidth|ImageHeight|EncodingProcess|BitsPerSample|ColorComponents|YCbCrSubSampling)$/;
const DEVICE_OR_THUMBNAIL = /MakeAndModel|Thumbnail/;
// Kodak's published ProPhoto profile has a make-and-model tag, the same in every copy.
const KODAK_PROPHOTO_DATE = "1998:12:01 18:58:21";

export async function exifToolTags(file) {
  const { stdout } = await run("exiftool", ["-json", "-a", "-u", "-G1", file]);
  return JSON.parse(stdout)[0];
}

/** Everything in a file that is not JFIF, a profile or image data. */
export async function metadataIn(file) {
  const tags = await exifToolTags(file);
  if (tags["ICC-header:ProfileDateTime"] === KODAK_PROPHOTO_DATE) {
    delete tags["ICC_Profile:MakeAndModel"];
  }
  const names = Object.keys(tags).filter(
    (name) =>
      DEVICE_OR_THUMBNAIL.test(name) || !(HARMLESS_GROUP.test(name) || STRUCTURE_TAG.test(name)),
  );
  const { stdout: structure } = await run("exiftool", ["-v3", "-scanForXMP", "-ee", file]);
  const blocks = structure.match(/^JPEG (APP\d+|COM)|trailer/gim) ?? [];
  const extraBlocks = blocks.join() === "JPEG APP0,JPEG APP2" ? [] : [`blocks: ${blocks}`];
  const bytes = fs.readFileSync(file);
  const isCutAtEnd =
    bytes.indexOf(Buffer.from([0xff, 0xd9]), bytes.lastIndexOf(Buffer.from([0xff, 0xda]))) ===
    bytes.length - 2;
  return [...names, ...extraBlocks, ...(isCutAtEnd ? [] : ["bytes after EOI"])];
}

/** The miniature of any file that libvips reads, upright and in sRGB. */
export async function miniatureByVips(file, scratchFolder) {
  const step = (name) => path.join(scratchFolder, name);
  const { stdout: header } = await run("vipsheader", ["-a", file]);
  const size = ["--height", `${MINIATURE_SIDE}`, "--size", "force"];
  // A HEIF is upright once loaded, whatever its Exif says.
  if (header.includes("heifload")) size.push("--no-rotate");
  const depth = header.includes("format: ushort") ? "16" : "8";
  // In a step of its own: `thumbnail` would take a HEIC's embedded preview, and shrink CMYK as inks.
  const [load, ...options] = /icc-profile-data|cmyk/.test(header)
    ? ["icc_transform", "srgb", "--embedded", "--intent", "perceptual", "--depth", depth]
    : ["copy"];
  await run("vips", [load, file, step("full.v"), ...options]);
  await run("vips", ["thumbnail", step("full.v"), step("small.v"), `${MINIATURE_SIDE}`, ...size]);
  await run("vips", ["colourspace", step("small.v"), step("srgb.v"), "srgb"]);
  await run("vips", ["rawsave", step("srgb.v"), step("pixels.raw")]);
  return fs.readFileSync(step("pixels.raw"));
}
