import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import * as quickActions from "../../testing/fakes/expoQuickActions";
import { filesIn, phone } from "../../testing/fakes/phone";
import {
  button,
  convert,
  holdEncodes,
  launch,
  PRESETS_KEY,
  relaunch,
  tap,
  type,
} from "../../testing/phoneScreens";
import { cameraJpeg } from "../../testing/pictures";

const QUICK_ACTION = { id: "resize-photos", title: "Resize photos" };
const triggerQuickAction = () => act(async () => quickActions.trigger(QUICK_ACTION));
const rememberEmail = () =>
  AsyncStorage.setItem(
    "@photo-resizer/settings",
    '{"lastPresetId":"5d1c7a52-3e0b-4c6f-9a48-000000000004"}',
  );

let photos;
beforeAll(async () => {
  const bytes = await cameraJpeg();
  photos = ["1.jpg", "2.jpg", "3.jpg"].map((name) => ({ name, bytes }));
});

test("a double tap opens one picker, for originals, and shows that it is preparing", async () => {
  let cancelPick;
  phone.photosToPick = new Promise((resolve) => (cancelPick = resolve));
  await launch();
  const choose = button("Choose photos");
  await act(async () => [1, 2].forEach(() => fireEvent.press(choose)));
  expect(button("Preparing photos…")).toBeBusy();
  expect(phone.pickerLaunches).toEqual([
    {
      mediaTypes: ["images"],
      allowsMultipleSelection: true,
      orderedSelection: true,
      quality: 1,
      preferredAssetRepresentationMode: "current",
    },
  ]);

  await act(async () => cancelPick(null));
  expect(button("Choose photos")).toBeEnabled();
});

test("a pick that rejects says so, and the last results stay", async () => {
  await launch();
  await convert("Email", photos);
  await tap(button("Back"));
  phone.photosToPick = [new Error("Failed to read picked image")];
  await tap(button("Choose photos"));
  expect(screen.getByText(/photos could not be loaded/)).toBeOnTheScreen();
  await tap(button("Last results"));
  expect(screen.getByText("3 of 3 photos checked")).toBeOnTheScreen();
});

test("a pick that Android interrupted is converted after the restart, with the last preset", async () => {
  await rememberEmail();
  phone.interruptedPick = photos;
  await launch("3 of 3 photos checked");
  expect(filesIn(phone.cache)).toEqual(["1", "2", "3"].map((base) => `outputs/${base}_Email.jpg`));
});

test("screens that are rebuilt during a job return to it, and its files stay", async () => {
  const resume = holdEncodes();
  await launch();
  phone.photosToPick = photos;
  await tap(button("Choose photos"));
  screen.unmount();
  await launch("1 of 3");
  resume();
  expect(await screen.findByText("3 of 3 photos checked")).toBeOnTheScreen();
});

describe("the quick action", () => {
  test("is set at run time on Android only", async () => {
    await launch();
    expect(quickActions.items).toEqual(phone.isAndroid ? [QUICK_ACTION] : []);
  });

  test("from cold opens the picker with the last preset, once", async () => {
    await rememberEmail();
    quickActions.launchWith(QUICK_ACTION);
    phone.photosToPick = photos;
    await launch("Email (≤300 KB, 1280 px)");
    await relaunch();
    expect(phone.pickerLaunches).toHaveLength(1);
  });

  test("from another screen goes Home, and takes the first preset if none was used", async () => {
    await launch();
    await tap(button("Presets"));
    phone.photosToPick = photos;
    await triggerQuickAction();
    await screen.findByTestId("results-screen");
    expect(screen.getByText("Job application (≤1 MB, 2000 px)")).toBeOnTheScreen();
    await tap(button("Back"));
    expect(button("Choose photos")).toBeOnTheScreen();
  });

  test("does nothing while a job runs", async () => {
    const resume = holdEncodes();
    await launch();
    phone.photosToPick = photos;
    await tap(button("Choose photos"));
    await triggerQuickAction();
    resume();
    await screen.findByText("3 of 3 photos checked");
    expect(phone.pickerLaunches).toHaveLength(1);
  });

  test("asks before it leaves an unsaved preset", async () => {
    await launch();
    await tap(button("Presets"));
    await tap(button("New preset"));
    type("Name", "Visa");
    await triggerQuickAction();
    expect(phone.pickerLaunches).toHaveLength(0);
    await tap(button("Discard"));
    expect(phone.pickerLaunches).toHaveLength(1);
  });

  test("shows the empty state when there is no preset", async () => {
    await AsyncStorage.setItem(PRESETS_KEY, "[]");
    await launch();
    await triggerQuickAction();
    expect(screen.getByText("No presets")).toBeOnTheScreen();
    expect(phone.pickerLaunches).toHaveLength(0);
  });
});
