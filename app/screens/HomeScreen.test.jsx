import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { filesIn, phone } from "../../testing/fakes/phone";
import {
  button,
  convert,
  holdEncodes,
  launch,
  PRESETS_KEY,
  relaunch,
  tap,
} from "../../testing/phoneScreens";
import { cameraJpeg } from "../../testing/pictures";
import { BUILT_IN_PRESETS } from "../utils/presets/builtIns";

let photos;
beforeAll(async () => {
  const bytes = await cameraJpeg();
  photos = ["1.jpg", "2.jpg", "3.jpg"].map((name) => ({ name, bytes }));
});

test("progress and results are announced", async () => {
  const resume = holdEncodes();
  await launch();
  phone.photosToPick = photos;
  await tap(button("Choose photos"));
  expect(screen.getByText("1 of 3")).toBeOnTheScreen();
  expect(screen.getByText("1.jpg")).toBeOnTheScreen();
  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  resume();
  await screen.findByTestId("results-screen");
  for (const words of ["Photo 1 of 3", expect.stringMatching(/^3 photos ready/)]) {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(words);
  }
});

test("a relaunch deletes the finished files and has no results, and remembers the preset", async () => {
  await launch();
  await convert("Email", photos);
  await relaunch();
  expect(filesIn(phone.cache)).toEqual([]);
  expect(screen.queryByText("Last results")).toBeNull();
  expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(/Email/);
});

test("every job since launch is listed above the presets, newest first", async () => {
  await launch();
  await convert("Email", photos);
  await tap(button("Back"));
  await convert("Online form", photos.slice(0, 1));
  await tap(button("Back"));
  const rows = screen.getAllByText(/^(\(\d photos?, .*|Job application)$/);
  expect(rows.map(({ props }) => props.children)).toEqual([
    "(1 photo, Online form)",
    "(3 photos, Email)",
    "Job application",
  ]);

  await tap(button(/^Results from /));
  expect(screen.getByText("3_Email.jpg")).toBeOnTheScreen();
  await tap(button("Back"));
  await tap(button("Last results"));
  expect(screen.getByText("1_Online form.jpg")).toBeOnTheScreen();
});

test("the preset in use is named when its row is out of sight", async () => {
  const presets = Array.from({ length: 30 }, (_, sortOrder) => ({
    ...BUILT_IN_PRESETS[1],
    id: `own-${sortOrder}`,
    name: `Own ${sortOrder}`,
    builtInKey: null,
    sortOrder,
  }));
  await AsyncStorage.setItem(PRESETS_KEY, JSON.stringify(presets));
  await AsyncStorage.setItem("@photo-resizer/settings", '{"lastPresetId":"own-29"}');
  await launch();
  expect(screen.getByText("Preset: Own 29 (≤500 KB)")).toBeOnTheScreen();
});
