import * as fc from "fast-check";
import { outputName } from "./outputName.js";

test.each([
  ["IMG_0042.HEIC", "IMG_0042"],
  ["My holiday.v2.final.png", "My holiday.v2.final"],
  ["no extension", "no extension"],
  ["version 1.2", "version 1.2"],
  ['a/b\\c:d*e?f"g<h>i|j\nk.jpg', "a_b_c_d_e_f_g_h_i_j_k"],
  ["<b>&amp; $& 50%.jpg", "_b_&amp; $& 50%"],
  ["_DSC0001.jpg", "_DSC0001"],
  [".hidden.jpg", "hidden"],
  [".jpg", "photo"],
  ["", "photo"],
  [null, "photo"],

  ["PXL_20260331_142233123.jpg", "PXL"],
  ["PXL_20260331_142233123.MP.jpg", "PXL.MP"],
  ["IMG_20180725_163423_HDR.jpg", "IMG_HDR"],
  ["IMG20260331142233.jpg", "IMG"],
  ["DJI_20260331142233_0001_D.JPG", "DJI_0001_D"],
  ["20260331_142233.jpg", "photo"],
  ["20260331_142233_beach.jpg", "beach"],
  ["2026-03-31 14.22.33.jpg", "photo"],
  ["2026-03-31T14:22:33Z.jpg", "photo"],
  ["Screenshot_20260331-142233_Chrome.png", "Screenshot_Chrome"],
  ["Screenshot_2026-03-31-14-22-33-123_com.app.jpg", "Screenshot_com.app"],
  ["Screenshot 2026-03-31 at 2.22.33\u202fPM.png", "Screenshot"],
  ["Screenshot from 2026-03-31 14-22-33.png", "Screenshot from"],
  ["Screenshot 2026-03-31 142233.png", "Screenshot"],
  ["Captura de pantalla 2026-03-31 a las 14.22.33.png", "Captura de pantalla"],
  ["스크린샷 2026-03-31 오후 2.22.33.png", "스크린샷"],
  ["WhatsApp Image 2026-03-31 at 14.22.33 (1).jpeg", "WhatsApp Image (1)"],
  ["WIN_20260331_14_22_33_Pro.jpg", "WIN_Pro"],
  ["signal-2026-03-31-142233.jpg", "signal"],
  ["Photo on 3-31-26 at 2.22 PM.jpg", "Photo on"],

  ["IMG-20260331-WA0001.jpg", "IMG-20260331-WA0001"],
  ["Invoice 2026-03-31.jpg", "Invoice 2026-03-31"],
  ["20260331_0042.jpg", "20260331_0042"],
  ["1000012345.jpg", "1000012345"],
  ["order 20261399_142233.jpg", "order 20261399_142233"],
])("%j gives the base %j", (sourceName, base) => {
  expect(outputName(sourceName, "Online form")).toBe(`${base}_Online form.jpg`);
});

test("any name and preset give one valid file name, with room for a copy number", () => {
  const text = (maxLength) => fc.string({ unit: "binary", maxLength, size: "max" });
  const property = fc.property(text(300), text(40), (sourceName, presetName) => {
    const name = outputName(sourceName, presetName);
    expect(Buffer.byteLength(`${name} (9999)`)).toBeLessThanOrEqual(255);
    expect(name).toMatch(/^[^./\\\0][^/\\\0]*\.jpg$/);
    expect(name.isWellFormed()).toBe(true);
  });
  fc.assert(property, { seed: 8, numRuns: 200 });
});
