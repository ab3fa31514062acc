import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { fileURLToPath, pathToFileURL } from "node:url";
import { diskFullError, newCacheFile, phone, writeToDisk } from "./phone.js";
import { decodeBitmap } from "./systemDecoder.js";
import { asSharp, encodeJpeg, encodePng } from "./systemEncoder.js";

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };
export const FlipType = { Horizontal: "horizontal" };

async function decode(uri, bounds) {
  const bitmap = await decodeBitmap(fs.readFileSync(fileURLToPath(uri)), bounds).catch((cause) => {
    throw new Error(phone.isAndroid ? "Loading bitmap failed" : `File '${uri}' is not readable`, {
      cause,
    });
  });
  phone.decodes.push({ uri, width: bitmap.width, height: bitmap.height });
  return bitmap;
}

async function scale(bitmap, { width, height }) {
  // At the same size Android hands back the same bitmap, and iOS draws a new one.
  if (width === bitmap.width && height === bitmap.height)
    return phone.isAndroid ? bitmap : { ...bitmap };
  // Android samples once per pixel, so beyond 2:1 it skips pixels.
  const skipsPixels = phone.isAndroid && (bitmap.width > 2 * width || bitmap.height > 2 * height);
  const options = { fit: "fill", kernel: skipsPixels ? "nearest" : "linear" };
  return {
    ...bitmap,
    width,
    height,
    data: await asSharp(bitmap).resize(width, height, options).raw().toBuffer(),
  };
}

class Handle {
  #held;

  constructor(held) {
    this.#held = held;
    phone.handles.add(this);
  }

  get held() {
    if (!phone.handles.has(this))
      throw new Error("Cannot use shared object that was already released");
    return this.#held;
  }

  release() {
    phone.handles.delete(this);
    this.#held = null;
  }
}

class ImageRef extends Handle {
  constructor(bitmap) {
    super(bitmap);
    const images = [...phone.handles].filter((handle) => handle instanceof ImageRef);
    const bitmaps = [...new Set(images.map(({ held }) => held))];
    const pixels = bitmaps.reduce((sum, { width, height }) => sum + width * height, 0);
    if (pixels > phone.maxImagePixels) {
      this.release();
      throw new Error(
        `java.lang.OutOfMemoryError: Failed to allocate a ${4 * pixels} byte allocation`,
      );
    }
    phone.peakImagePixels = Math.max(phone.peakImagePixels, pixels);
  }

  get width() {
    return this.held.width;
  }

  get height() {
    return this.held.height;
  }

  async saveAsync({ format, compress = 1 }) {
    const { width, height } = this;
    const bytes = await (format === "png" ? encodePng(this.held) : encodeJpeg(this.held, compress));
    phone.saves.push({ format, width, height, compress });
    await phone.onSave?.();
    const file = newCacheFile("ImageManipulator", `${randomUUID()}.${format}`);
    // iOS writes atomically and reports a failure; Android leaves half a file and says nothing.
    if (!writeToDisk(file, bytes) && !phone.isAndroid) {
      fs.rmSync(file);
      throw diskFullError();
    }
    return { uri: pathToFileURL(file).href, width, height };
  }
}

class Context extends Handle {
  resize(size) {
    if (![size.width, size.height].every((edge) => Number.isInteger(edge) && edge > 0)) {
      throw new Error("The fake takes both edges as whole numbers");
    }
    this.held.task = this.held.task.then((bitmap) => scale(bitmap, size));
    return this;
  }

  crop({ originX: left, originY: top, width, height }) {
    return this.#redraw((image) => image.extract({ left, top, width, height }));
  }

  flip(type) {
    return this.#redraw((image) => (type === FlipType.Horizontal ? image.flop() : image.flip()));
  }

  rotate(degrees) {
    return this.#redraw((image) => image.rotate(degrees));
  }

  #redraw(change) {
    this.held.task = this.held.task.then(async (bitmap) => {
      const changed = change(asSharp(bitmap)).raw();
      const { data, info } = await changed.toBuffer({ resolveWithObject: true });
      return { ...bitmap, width: info.width, height: info.height, data };
    });
    return this;
  }

  async renderAsync() {
    return new ImageRef(await this.held.task);
  }
}

export const ImageManipulator = {
  manipulate: (source, bounds) =>
    new Context({
      task: source instanceof ImageRef ? Promise.resolve(source.held) : decode(source, bounds),
    }),
};
