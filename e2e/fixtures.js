import { expect, test as base } from "@playwright/test";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { AppDriver } from "./driver.js";
import { serveBuild } from "./serveBuild.js";

export { expect };

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from it.
    async ({}, provide) => {
      const server = await serveBuild();
      await provide(server);
      server.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ server }, provide) => provide(server.url),

  /** The app. Every test also proves that it throws nothing and stays within its own origin. */
  async app({ page, baseURL }, provide) {
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.message));
    page.context().on("request", (request) => {
      const url = request.url().replace(/^blob:/, "");
      if (!url.startsWith(`${baseURL}/`) && !url.startsWith("data:")) faults.push(url);
    });
    await provide(new AppDriver(page));
    expect(faults).toEqual([]);
  },
});

export function onDisk(name, bytes) {
  const file = test.info().outputPath(name);
  fs.writeFileSync(file, bytes);
  return file;
}

/** Encodes a PNG as HEIC with heif-enc, and returns the new file's path. */
export function heicFrom(name, png, options = []) {
  const file = test.info().outputPath(name);
  execFileSync(
    "heif-enc",
    ["-p", "preset=ultrafast", ...options, "-o", file, onDisk("source.png", png)],
    { stdio: "pipe" },
  );
  return file;
}

/** Has the page call `beforeWrite(bytes, count)` on each write to storage; it returns the bytes. */
export const interceptWrites = (page, beforeWrite) =>
  page.addInitScript(`{
    const { write } = FileSystemWritableFileStream.prototype;
    let count = 0;
    FileSystemWritableFileStream.prototype.write = async function (bytes) {
      return write.call(this, await (${beforeWrite})(bytes, ++count));
    };
  }`);

/** Holds the fourth photo's write until the test calls `window.resumeWrite()`. */
export const pauseAtFourthPhoto = (page) =>
  interceptWrites(page, async (bytes, count) => {
    if (count === 4) await new Promise((resolve) => (window.resumeWrite = resolve));
    return bytes;
  });

/** Puts a COM segment into the first stored file, after the app has built it. */
export const injectComment = (page) =>
  interceptWrites(page, (bytes, count) =>
    count === 1
      ? new Blob([
          bytes.slice(0, 20),
          new Uint8Array([0xff, 0xfe, 0, 16]),
          "12 Main Street",
          bytes.slice(20),
        ])
      : bytes,
  );

/** The file behind an `img`, once it is drawn. */
export async function shownBytes(picture) {
  const base64 = await picture.evaluate(async (image) => {
    await image.decode();
    return (await (await fetch(image.src)).bytes()).toBase64();
  });
  return Buffer.from(base64, "base64");
}
