import fs from "node:fs";
import { checkJpeg } from "../app/utils/jpeg/checker.js";
import { run } from "../testing/judge.js";
import { detailed } from "../testing/pictures.js";
import { expect, onDisk, test } from "./fixtures.js";

const SIZE = { width: 321, height: 203 };

for (const options of ["Q=75", "interlace", "restart-interval=2", "interlace,restart-interval=1"]) {
  test(`the checker passes a clean file from the system's libjpeg with ${options}`, async () => {
    const source = onDisk("source.png", await detailed(SIZE.width, SIZE.height).png().toBuffer());
    const file = test.info().outputPath("clean.jpg");
    await run("vips", ["copy", source, `${file}[strip,${options}]`]);
    const bytes = fs.readFileSync(file);
    expect(bytes.includes("ffd3", "hex")).toBe(options.includes("restart"));
    expect(checkJpeg(bytes, SIZE).status).toBe("checked");
  });
}
