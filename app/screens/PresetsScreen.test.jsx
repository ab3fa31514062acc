import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import fs from "node:fs";
import { Keyboard } from "react-native";
import { storage } from "../../testing/fakes/asyncStorage";
import { filesIn, phone } from "../../testing/fakes/phone";
import {
  button,
  launch,
  PRESETS_KEY,
  relaunch,
  storedPresets,
  tap,
  type,
} from "../../testing/phoneScreens";
import releasedStorage from "../../testing/released/storage-v1.json";
import { BUILT_IN_PRESETS } from "../utils/presets/builtIns";

const RELEASED_NAMES = ["Job application", "Email, small", "Visa 签证 ü"];
const seedStorage = () => AsyncStorage.multiSet(Object.entries(releasedStorage));
const storedNames = async () => (await storedPresets()).map(({ name }) => name);

const ownPresets = (count, first = 0) =>
  Array.from({ length: count }, (_, index) => ({
    ...BUILT_IN_PRESETS[3],
    id: `0b9f6c1e-7d42-4f0a-b3c5-${String(first + index).padStart(12, "0")}`,
    name: `Own ${first + index}`,
    builtInKey: null,
    sortOrder: first + index,
  }));
const store = (presets) => AsyncStorage.setItem(PRESETS_KEY, JSON.stringify(presets));

async function importPresets(presets) {
  phone.documentToPick = JSON.stringify({ formatVersion: 1, presets });
  await tap(button("Import backup"));
  await screen.findByText("Import result");
}

async function openPresets() {
  await launch();
  await tap(button("Presets"));
}

async function remove(name) {
  await tap(button(`Delete ${name}`));
  await tap(button("Delete"));
}

test("what the first release stored opens whole", async () => {
  await seedStorage();
  await launch();
  for (const text of [...RELEASED_NAMES, "≤200 KB, 1024 px"])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(/Visa.*≤240 KB/);
});

test("a preset is created and edited", async () => {
  await openPresets();
  await tap(button("New preset"));
  expect(button("Save")).toBeDisabled();
  type("Name", "  Visa ");
  await tap(screen.getByRole("switch", { name: "Limit file size" }));
  type("File size", "1,5");
  await tap(screen.getByRole("radio", { name: "MB" }));
  await tap(button("Save"));
  await tap(button("Edit Visa"));
  type("Long edge", "900");
  await tap(button("Save"));

  expect(screen.getByText("≤1.5 MB, 900 px")).toBeOnTheScreen();
  expect((await storedPresets()).slice(4)).toEqual([
    {
      id: expect.stringMatching(/^[\da-f-]{36}$/),
      name: "Visa",
      maxLongEdgePx: 900,
      maxBytes: 1572864,
      builtInKey: null,
      sortOrder: 4,
      updatedAt: expect.any(String),
    },
  ]);
});

test("deleting asks first, stays after a restart, and restoring brings the built-ins back", async () => {
  await openPresets();
  await tap(button("Delete Email"));
  await tap(button("Cancel"));
  for (const { name } of BUILT_IN_PRESETS) await remove(name);
  await relaunch();
  expect(screen.getByText("No presets")).toBeOnTheScreen();
  await tap(button("Restore built-ins"));
  expect(await storedPresets()).toEqual(BUILT_IN_PRESETS);
  expect(screen.getAllByRole("radio")).toHaveLength(4);
});

test.each(["{not json", '{"a":1}', '[{"name":"No id"}]'])(
  "stored text %j gives the built-ins and is left alone",
  async (text) => {
    await AsyncStorage.setItem(PRESETS_KEY, text);
    await launch();
    await tap(screen.getByText("Email"));
    expect(screen.getAllByRole("radio")).toHaveLength(4);
    expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
    expect(await AsyncStorage.getItem(PRESETS_KEY)).toBe(text);
  },
);

test("after a failed read, nothing erases the stored presets or exports the built-ins instead", async () => {
  await store(ownPresets(9));
  storage.failsNextRead = true;
  await launch();
  await tap(screen.getByText("Email"));
  expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(/Email/);
  await tap(button("Presets"));
  await remove("Email");
  await tap(button("Export backup"));
  // Android can read them again at once, and iOS only after a relaunch.
  const exported = phone.sheets.map(([{ bytes }]) => JSON.parse(bytes).presets.length);
  expect(exported).toEqual(phone.isAndroid ? [9] : []);
  await relaunch();
  expect(await storedPresets()).toEqual(ownPresets(9));
});

test.each([
  ["an invalid entry", JSON.stringify([...ownPresets(4), { name: "No id" }]), "Own 0", 3],
  ["unreadable text", '[{"name":"Vis', "Email", 3],
])("%s is set aside by the next change, and valid presets stay", async (_, text, name, left) => {
  await AsyncStorage.setItem(PRESETS_KEY, text);
  await openPresets();
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
  await remove(name);
  expect(screen.queryByText(/could not be read/)).toBeNull();
  expect(await storedPresets()).toHaveLength(left);
  const keys = await AsyncStorage.getAllKeys();
  expect(await AsyncStorage.getItem(keys.find((key) => key.includes("unreadable")))).toBe(text);
});

test("the built-ins that stand in for unreadable text are not exported", async () => {
  await AsyncStorage.setItem(PRESETS_KEY, "{not json");
  await openPresets();
  await tap(button("Export backup"));
  expect(screen.getByText(/Nothing was exported/)).toBeOnTheScreen();
  expect(phone.sheets).toEqual([]);
});

test("a delete that failed does not happen with the next change", async () => {
  await seedStorage();
  await openPresets();
  storage.isFull = true;
  await remove("Email, small");
  storage.isFull = false;
  await remove("Job application");
  expect(await storedNames()).toEqual(RELEASED_NAMES.slice(1));
});

test("thousands of presets draw only the first rows, and more than Android can read are refused", async () => {
  await openPresets();
  await importPresets(ownPresets(7000));
  expect(screen.getByText("7000 added")).toBeOnTheScreen();
  await tap(button("Done"));
  expect(screen.getAllByLabelText(/^Edit /).length).toBeLessThan(50);
  await importPresets(ownPresets(7000, 7000));
  expect(screen.getByTestId("import-error")).toHaveTextContent(/no room/);
  await relaunch();
  expect(screen.getAllByRole("radio").length).toBeLessThan(50);
  expect(await storedPresets()).toHaveLength(7004);
});

test("restoring asks first when it would reset an edited built-in, and names it", async () => {
  await seedStorage();
  await openPresets();
  await tap(button("Restore built-ins"));
  expect(screen.getByText("Your changes to “Email, small” will be lost.")).toBeOnTheScreen();
  await tap(button("Cancel"));
  expect(await storedNames()).toEqual(RELEASED_NAMES);
  await tap(button("Restore built-ins"));
  await tap(button("Restore"));
  expect(await storedNames()).toEqual(expect.arrayContaining(["Email", "Visa 签证 ü"]));
});

test("the editor shows the limit in bytes, and complains only about a touched field", async () => {
  await openPresets();
  await tap(button("New preset"));
  await tap(screen.getByRole("switch", { name: "Limit file size" }));
  expect(screen.getByText(/^At most 512,000 bytes/)).toBeOnTheScreen();
  type("Long edge", "100");
  expect(screen.getByText(/from 320 to 8000/)).toBeOnTheScreen();
  expect(screen.queryByText("A name is required.")).toBeNull();
  type("Name", " ");
  expect(screen.getByText("A name is required.")).toBeOnTheScreen();
});

test("a tap on the editor's title, footer or a switch closes the keyboard", async () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await openPresets();
  await tap(button("New preset"));
  dismiss.mockClear();
  fireEvent(screen.getByRole("heading", { name: "New preset" }), "touchEnd");
  fireEvent(button("Save").parent.parent, "touchEnd");
  await tap(screen.getByRole("switch", { name: "Limit file size" }));
  expect(dismiss).toHaveBeenCalledTimes(3);
});

test("no scroll view takes the discard dialog's first tap to close the keyboard", async () => {
  await openPresets();
  await tap(button("Edit Email"));
  type("Name", "Mail");
  await tap(button("Back"));
  const settings = [];
  for (let view = button("Discard"); view; view = view.parent)
    if (view.type === "RCTScrollView") settings.push(view.props.keyboardShouldPersistTaps);
  expect(settings).toEqual(["handled"]);
});

test("a failed write shows an error, keeps the preset, and keeps the typed text", async () => {
  await seedStorage();
  await openPresets();
  await tap(button("Edit Job application"));
  type("Name", "Renamed");
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("SQLITE_FULL"));
  await tap(button("Save"));
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Renamed");

  await tap(button("Back"));
  await tap(button("Discard"));
  expect(button("Edit Job application")).toBeOnTheScreen();
  expect(await storedNames()).toEqual(RELEASED_NAMES);
});

test("a failed write of the selection keeps the previous one", async () => {
  await launch();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("SQLITE_FULL"));
  await tap(screen.getByText("Email"));
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(/Job application/);
});

test("a released backup is imported, its copy is deleted, and an export holds the merge", async () => {
  await openPresets();
  phone.documentToPick = fs.readFileSync("testing/released/backup-v1.json");
  await tap(button("Import backup"));
  for (const text of ["1 added", "1 updated", "1 skipped"])
    expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(filesIn(phone.cache)).toEqual([]);

  await tap(button("Done"));
  await tap(button("Export backup"));
  const [[{ name, bytes }]] = phone.sheets;
  expect(name).toBe("photo-resizer-presets.json");
  expect(JSON.parse(bytes).presets.map((preset) => preset.name)).toEqual(await storedNames());
});

test("an export that has not ended holds up nothing else", async () => {
  phone.sheetsReportBack = false;
  await openPresets();
  await tap(button("Export backup"));
  await importPresets(ownPresets(1));
  expect(screen.getByText("1 added")).toBeOnTheScreen();
});

test("a cancelled import does nothing, and a malformed one changes nothing", async () => {
  await openPresets();
  await tap(button("Import backup"));
  phone.documentToPick = '{"formatVersion": 7}';
  await tap(button("Import backup"));
  expect(await screen.findByTestId("import-error")).toHaveTextContent(
    /newer version.*Nothing was changed/,
  );
  expect(await storedPresets()).toBeNull();
});

test("a notice goes when the screen is left", async () => {
  await openPresets();
  await remove("Email");
  expect(screen.getByText("Preset deleted.")).toBeOnTheScreen();
  await tap(button("New preset"));
  await tap(button("Back"));
  expect(screen.queryByText("Preset deleted.")).toBeNull();
});

test("an error takes the place of an earlier one", async () => {
  await launch();
  phone.photosToPick = [new Error("Failed to read picked image")];
  await tap(button("Choose photos"));
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("SQLITE_FULL"));
  await tap(screen.getByText("Email"));
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.queryByText(/could not be loaded/)).toBeNull();
});
