import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import fs from "node:fs";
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

test("a change after a failed read does not erase the stored presets", async () => {
  await seedStorage();
  AsyncStorage.getItem.mockRejectedValueOnce(new Error("database is locked"));
  await openPresets();
  await remove("Job application");
  expect(await storedNames()).toEqual(RELEASED_NAMES.slice(1));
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

test("a cancelled import does nothing, and a malformed one changes nothing", async () => {
  await openPresets();
  await tap(button("Import backup"));
  phone.documentToPick = '{"formatVersion": 7}';
  await tap(button("Import backup"));
  expect(await screen.findByTestId("import-error")).toHaveTextContent(
    /version 7.*Nothing was changed/,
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
