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
  ["Screenshot (Mar 31, 2026 2_22_33 PM).png", "Screenshot"],
  ["Снимок экрана — 2026-03-31 в\u00a014.22.33.png", "Снимок экрана"],
  ["Capture d’e\u0301cran 2026-03-31 a\u0300 14.22.33.png", "Capture d’e\u0301cran"],
  ["20260331_22233PMByGPSMapCamera.jpg", "ByGPSMapCamera"],
  ["20260331_142233(0).jpg", "photo(0)"],
  ["2026-03-31 14.22.33-1.jpg", "photo-1"],
  ["2026-03-31 14.22.33 am Strand.jpg", "am Strand"],
  ["2026-03-31 11.22.33 AMEX.jpg", "AMEX"],
  ["2026_03_31 14_22 Office Lens.jpg", "Office Lens"],
  ["CamScanner 03-31-2026 14.22_1.jpg", "CamScanner_1"],
  ["Foto am 31.03.26 um 14.22 #2.jpg", "Foto am #2"],
  ["Scan 1 2026-03-11 14.22.33.jpg", "Scan 1"],
  ["Flat 12 kitchen 2026-03-11-14-22-33.jpg", "Flat 12 kitchen"],
  ["Flat 12 kitchen 11.03.2026 14.22.33.jpg", "Flat 12 kitchen"],
  ["Scan_1_26-03-11_14-22-33.jpg", "Scan_1"],
  ["Room 1 Oct 11 2026, 7 07 32 AM.jpg", "Room 1"],
  ["1774966953123.jpg", "photo"],
  ["FB_IMG_1774966953123.jpg", "FB_IMG"],
  ["mmexport1774966953123.jpg", "mmexport"],
  ["00000IMG_00000_BURST20260331142233123_COVER.jpg", "00000IMG_00000_BURST_COVER"],
  ["IMG_20260331_142233_1774966953123.jpg", "IMG"],
  ["20260331_142233_20260401_090000.jpg", "photo"],

  ["IMG-20260331-WA0001.jpg", "IMG-20260331-WA0001"],
  ["Invoice 2026-03-31.jpg", "Invoice 2026-03-31"],
  ["20260331_0042.jpg", "20260331_0042"],
  ["1000012345.jpg", "1000012345"],
  ["order 20261399_142233.jpg", "order 20261399_142233"],
])("%j gives the base %j", (sourceName, base) => {
  expect(outputName(sourceName, "Online form")).toBe(`${base}_Online form.jpg`);
});

test.each([
  "Mar 31 2026, 2 22 33 PM",
  "Mar 31, 2026, 02_22_33 PM",
  "March 31st, 2026 at 2.22pm",
  "31-03-2026, 14 22 33",
  "31.03.26, 14 22 33",
  "31.03.26 um 14.03.26",
  "31-Mar-26 14.22.33",
  "31Mar2026_142233",
  "31. März 2026, 14_22_33",
  "31 de mar. de 2026, 02_22_33 p.m.",
  "31 мар. 2026\u202fг., 14_22_33",
  "31 มี.ค. 2569 14_22_33",
  "2026. márc. 31. 14_22_33",
  "2026. 3. 31. 오후 2.22.33",
  "2026年3月31日 14時22分33秒",
  "2026년 3월 31일 오후 02_22_33".normalize("NFD"),
  "14_22_33 31 thg 3, 2026",
  "14-22-33_31-03-2026",
  "2026-03-31 下午2.22.33",
  "2026-03-31 午後2.22",
  "2026-3-31 kello 14.22.33",
  "2026-03-31 a la(s) 2.22.33\u00a0p.\u00a0m.",
  "2026-03-31, 2.22.33 μμ",
  "2026-03-31 ב-14.22.33",
  "2569-03-31 เวลา 14.22.33",
  "0008-03-31 at 14.22.33",
  "\u200f٢٠٢٦-٠٣-٣١ في ٢.٢٢.٣٣\u00a0م",
  "۱۴۰۵-۰۱-۱۱ ساعت ۱۴.۲۲.۳۳",
  "२०२६०३३१_१४२२३३",
  "260331_142233",
  "26-03-31_14-22-33-123",
  "31032026_142233",
  "20260331T1422",
  "2026-03-31-14h22m33s123",
  "2026-03-31 14:22",
  "2026-03-31 (14.22.33)",
  "31-03-2026-11-22-13",
  "31 mars 2026 à 14 h 22 min 33 s",
  "2026-03-31T14:22:33.123+02:00",
])("the stamp %j goes, in whatever language", (stamp) => {
  expect(outputName(`Photo ${stamp}.jpg`, "Email")).toBe("Photo_Email.jpg");
});

test.each([
  "Invoice 2026-03-31 no 123456",
  "Rechnung 31.03.2026 Nr. 104512",
  "Order 2026-03-31 #123456",
  "Order 123456 2026-03-31",
  "Invoice 12-2026-104512",
  "Order 2026 no 12 123456",
  "Order 1234567890123",
  "Order 112-1234567-1234567",
  "Receipt 2026-03-31 total 12.50",
  "Receipt 31.03.2026 12.50 EUR",
  "Receipt 31.03.2026 12.50€",
  "Receipt 2026-03-31 $12.50",
  "Receipt 2026-03-31 12,50",
  "Receipt 2026-03-31 9.50",
  "Receipt 2026-03-31 12.50 AMEX",
  "Receipt Mar 31, 2026 12.50",
  "Kvitto 2026-03-31 kr 12.50",
  "Contract 2026-03-31 pages 10-12",
  "Rent 01.03.26 - 15.03.26",
  "Rent 01.03.2026 bis 15.03.2026",
  "Rent 2026-03-01 2026-03-15",
  "Day 3 beach 2026-03-21",
  "Trip 20260301-20260315",
  "Letter 11.03.26 1 of 30",
  "Barcode 4006381333931",
  "Call 06 12 20 14 22",
  "received_1774966953123456",
  "فاتورة ٢٠٢٦-٠٣-٣١",
])("%j has no stamp, and stays whole", (base) => {
  expect(outputName(`${base}.jpg`, "Email")).toBe(`${base}_Email.jpg`);
});

test("the time goes at any moment of any day", () => {
  const moments = fc.date({ min: new Date("2012"), max: new Date("2033"), noInvalidDate: true });
  const property = fc.property(moments, (moment) => {
    const [year, month, day, ...time] = moment.toISOString().split(/\D/).slice(0, 6);
    for (const stamp of [
      moment.getTime(),
      moment.toISOString(),
      `${year.slice(2)}${month}${day}_${time.join("")}`,
      `${year.slice(2)}-${month}-${day}_${time.join("-")}`,
      `${day}.${month}.${year.slice(2)}, ${time.join(" ")}`,
      ...["en-US", "de", "pt-BR", "ru", "ja", "ko", "th", "ar-EG", "hu", "fi", "vi", "tr"].map(
        (locale) => moment.toLocaleString(locale, { dateStyle: "medium", timeStyle: "medium" }),
      ),
    ]) {
      expect(outputName(`IMG_${stamp}.jpg`, "Email")).not.toMatch(/\p{Nd}/u);
    }
  });
  fc.assert(property, { seed: 9, numRuns: 100 });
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
