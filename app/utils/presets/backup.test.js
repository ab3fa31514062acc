import fs from "node:fs";
import { mergePresets, readBackup, writeBackup } from "./backup.js";
import { BUILT_IN_PRESETS } from "./builtIns.js";
import { inDisplayOrder, withBuiltInsRestored, withSaved } from "./presetList.js";
import { MAX_STORED_BYTES, readStoredList, writeStoredList } from "./storedList.js";

const RELEASED = fs.readFileSync("testing/released/backup-v1.json", "utf8");
const { presets: RELEASED_PRESETS } = JSON.parse(RELEASED);
const [, EDITED_EMAIL, VISA] = RELEASED_PRESETS;
const EMAIL = BUILT_IN_PRESETS[3];
const NOW = "2027-02-01T00:00:00.000Z";

const read = (content) =>
  readBackup({ size: Buffer.byteLength(content), bytes: async () => Buffer.from(content) });
const backupOf = (...presets) => JSON.stringify({ formatVersion: 1, presets });
const reversedKeys = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ["as released", RELEASED],
  ["with a BOM and CRLF", `\ufeff${RELEASED.replaceAll("\n", "\r\n")}`],
  ["with its keys in another order", JSON.stringify(JSON.parse(RELEASED), reversedKeys)],
  ["with unknown keys", RELEASED.replaceAll("{", '{"note": "x", "sortOrder": 9, "__proto__": {},')],
  ["with spaces between dates and times", RELEASED.replace(/(?<=\d)T/g, " ")],
  ["with its nulls left out", RELEASED.replace(/"\w+": null,/g, "")],
])("a version 1 backup opens whole %s", async (_, text) => {
  expect(await read(text)).toEqual(RELEASED_PRESETS);
});

test("an export has the documented shape, without sortOrder", () => {
  const presets = RELEASED_PRESETS.map((preset, sortOrder) => ({ ...preset, sortOrder }));
  expect(writeBackup(presets, Date.parse("2027-01-06T09:30:00Z"))).toBe(RELEASED.trim());
});

test.each([
  ["", /empty. Export the backup again/],
  ["quota report", /not a preset backup. Choose/],
  ["null", /not a preset backup/],
  [Buffer.alloc(4e6, "ffd8ffe1", "hex"), /not a preset backup/],
  [Buffer.alloc(12e6, "ffd8ffe1", "hex"), /not a preset backup/],
  [RELEASED.slice(0, -20), /backup is cut off.*Export the backup again/],
  [Buffer.from(RELEASED.replace("签证", ""), "latin1"), /another program has changed it/],
  [Buffer.from(`\ufeff${RELEASED}`, "utf16le"), /another program has changed it/],
  ['{"formatVersion": 2, "presets": []}', /newer version of the app/],
  ['{"formatVersion": 1}', /another program has changed it/],
  [backupOf(VISA, null), /Preset 2 .*no name and no limits/],
  [backupOf({ ...VISA, id: undefined }), /Visa.*no ID/],
  [backupOf({ ...VISA, name: undefined }), /name is required/],
  [backupOf({ ...VISA, name: " " }), /name/],
  [backupOf({ ...VISA, maxBytes: "245760" }), /file size/],
  [backupOf({ ...VISA, maxLongEdgePx: 100 }), /long edge/],
  [backupOf({ ...VISA, maxBytes: null }), /at least one limit/],
  [backupOf({ ...VISA, updatedAt: "2027-01-06T09:00:00" }), /time zone/],
  [backupOf({ ...VISA, updatedAt: "2027-13-06T09:00:00Z" }), /needs a date/],
])("malformed file %# is rejected with its cause", async (content, cause) => {
  await expect(read(content)).rejects.toThrow(cause);
});

test("a merge adds the unknown, updates the newer and skips the rest, once", () => {
  const first = mergePresets(BUILT_IN_PRESETS, RELEASED_PRESETS);
  expect(first).toMatchObject({ added: 1, updated: 1, skipped: 1 });
  expect(first.presets.slice(3)).toEqual([
    { ...EDITED_EMAIL, sortOrder: 3 },
    { ...VISA, sortOrder: 4 },
  ]);
  expect(mergePresets(first.presets, RELEASED_PRESETS)).toEqual({
    presets: first.presets,
    added: 0,
    updated: 0,
    skipped: 3,
  });
});

test.each([
  ["2027-01-06T10:30:00+02:00", 0],
  ["2027-01-06T10:00:00+01:00", 0],
  ["2027-01-06T04:30:00-05:00", 1],
])("%s is compared with 09:00 UTC as an instant", (updatedAt, updated) => {
  expect(mergePresets([VISA], [{ ...VISA, updatedAt }]).updated).toBe(updated);
});

test("a built-in is matched by its key and keeps this device's id", () => {
  const { presets, updated } = mergePresets(BUILT_IN_PRESETS, [
    { ...EDITED_EMAIL, id: "other-device" },
  ]);
  expect([updated, presets.length, presets[3].id, presets[3].name]).toEqual([
    1,
    4,
    EMAIL.id,
    "Email, small",
  ]);
});

test("a fresh install's built-in never beats an edit, however old", () => {
  const edited = withSaved(BUILT_IN_PRESETS, EMAIL.id, { name: "Mine" }, Date.parse("2001-01-01"));
  expect(mergePresets(edited, BUILT_IN_PRESETS).presets).toEqual(edited);
  expect(mergePresets(BUILT_IN_PRESETS, edited).presets).toEqual(edited);
});

test("an edit beats the version it replaced, even from a clock that ran ahead", () => {
  const fromFuture = [{ ...VISA, updatedAt: "2090-01-01T00:00:00Z" }];
  const edited = withSaved(fromFuture, VISA.id, { name: "Mine" }, Date.parse("2027-01-06"));
  expect(mergePresets(edited, fromFuture).presets[0].name).toBe("Mine");
});

test("a deleted built-in comes back in its place", () => {
  const { presets } = mergePresets(
    [{ ...VISA, sortOrder: 0 }, EMAIL],
    RELEASED_PRESETS.slice(0, 1),
  );
  expect(inDisplayOrder(presets).map(({ name }) => name)).toEqual([
    "Job application",
    "Email",
    VISA.name,
  ]);
});

test("restoring dates only the built-ins that it resets, so they beat older edits", () => {
  const before = [BUILT_IN_PRESETS[0], { ...EDITED_EMAIL, sortOrder: 3 }, VISA];
  const restored = inDisplayOrder(withBuiltInsRestored(before, Date.parse(NOW)));
  expect(restored).toEqual([...BUILT_IN_PRESETS.slice(0, 3), { ...EMAIL, updatedAt: NOW }, VISA]);
  expect(mergePresets(restored, [EDITED_EMAIL]).presets).toEqual(restored);
  expect(withBuiltInsRestored(restored, Date.parse("2028-01-01"))).toEqual(restored);
});

test("a save that changes no value keeps the date", () => {
  const values = { name: "Email", maxLongEdgePx: 1280, maxBytes: 307200 };
  expect(withSaved(BUILT_IN_PRESETS, EMAIL.id, values, Date.parse(NOW))).toEqual(BUILT_IN_PRESETS);
});

test.each(["9999-12-31T23:59:59.999Z", "9999-12-31T23:59-12:00", "+010000-01-01T00:00:00.000Z"])(
  "a preset dated %s can be edited, stored and exported",
  async (updatedAt) => {
    const { presets } = mergePresets([], await read(backupOf({ ...VISA, updatedAt })));
    const edited = withSaved(presets, VISA.id, { name: "Mine" }, Date.parse(NOW));
    const expected = { ...VISA, name: "Mine", updatedAt: "9999-12-31T23:59:59.999Z" };
    expect(readStoredList(writeStoredList(edited, null)).presets).toMatchObject([expected]);
    expect(await read(writeBackup(edited, 0))).toEqual([expected]);
  },
);

test("a list that could not be read again is never written", () => {
  expect(() => writeStoredList([{ ...EMAIL, updatedAt: "soon" }], null)).toThrow(/date/);
});

test("the longest list that can be stored is exported and imported whole", async () => {
  const presetWith = (id) => ({ ...VISA, name: "a", id: String(id).padStart(5, "0") });
  const bytesEach = JSON.stringify({ ...presetWith(0), sortOrder: 10000 }).length + 1;
  const incoming = Array.from({ length: MAX_STORED_BYTES / bytesEach }, (_, id) => presetWith(id));
  const stored = writeStoredList(mergePresets([], incoming).presets, null);
  expect(stored.length).toBeGreaterThan(0.99 * MAX_STORED_BYTES);
  expect(await read(writeBackup(readStoredList(stored).presets, 0))).toEqual(incoming);
});

test("a merge looks at each preset a fixed number of times", () => {
  let looks = 0;
  const watched = (id) =>
    new Proxy({ ...VISA, id, sortOrder: id }, { get: (preset, key) => (looks++, preset[key]) });
  const many = (first) => Array.from({ length: 1000 }, (_, index) => watched(first + index));
  expect(mergePresets(many(0), many(500))).toMatchObject({ added: 500, skipped: 500 });
  expect(looks).toBeLessThan(2000 * 20);
});
