import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { destroyActivity } from "../../testing/fakes/expoImagePicker";
import * as quickActions from "../../testing/fakes/expoQuickActions";
import { phone } from "../../testing/fakes/phone";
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
import { BUILT_IN_PRESETS } from "../utils/presets/builtIns";

const QUICK_ACTION = { id: "resize-photos", title: "Resize photos", icon: "resize_photos" };
const triggerQuickAction = () => act(async () => quickActions.trigger(QUICK_ACTION));
const finishTransition = () =>
  act(async () => fireEvent(screen.getByText("Photo Resizer"), "appear"));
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
  expect(screen.getByText(/^3 photos ready/)).toBeOnTheScreen();
});

test("a launch announces nothing", async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  await launch();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test("the preset that a job used is the last used, without a tap on it", async () => {
  await launch();
  phone.photosToPick = photos;
  await tap(button("Choose photos"));
  await screen.findByTestId("results-screen");
  expect(JSON.parse(await AsyncStorage.getItem("@photo-resizer/settings"))).toEqual({
    lastPresetId: BUILT_IN_PRESETS[0].id,
  });
});

test("photos can be chosen again after a pick that was lost with its activity", async () => {
  await launch();
  phone.photosToPick = new Promise(() => {});
  await tap(button("Choose photos"));
  screen.unmount();
  destroyActivity();
  await launch();
  await convert("Email", photos);
  expect(screen.getAllByTestId("result-row")).toHaveLength(3);
});

test("screens that are rebuilt while the picked photos load go on to their job", async () => {
  let finishLoading;
  phone.photosToPick = new Promise((resolve) => (finishLoading = resolve));
  await launch();
  await tap(button("Choose photos"));
  screen.unmount();
  await launch();
  await act(async () => finishLoading(photos));
  expect(await screen.findByTestId("results-screen")).toBeOnTheScreen();
});

test("screens that are rebuilt during a job return to it, and its files stay", async () => {
  const resume = holdEncodes();
  await launch();
  phone.photosToPick = photos;
  await tap(button("Choose photos"));
  screen.unmount();
  await launch("1 of 3");
  resume();
  expect(await screen.findByText(/^3 photos ready/)).toBeOnTheScreen();
});

describe("the quick action", () => {
  test("is set at run time on Android only", async () => {
    await launch();
    expect(quickActions.items).toEqual(phone.isAndroid ? [QUICK_ACTION] : []);
  });

  test("from before there are screens opens the picker with the last preset, once", async () => {
    await rememberEmail();
    quickActions.trigger(QUICK_ACTION);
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
    await finishTransition();
    await screen.findByTestId("results-screen");
    expect(screen.getByText("Job application (≤1 MB, 2000 px)")).toBeOnTheScreen();
    await tap(button("Back"));
    await finishTransition();
    expect(button("Choose photos")).toBeOnTheScreen();
    expect(phone.pickerLaunches).toHaveLength(1);
  });

  test("does nothing while a job runs", async () => {
    const resume = holdEncodes();
    await launch();
    phone.photosToPick = photos;
    await tap(button("Choose photos"));
    await triggerQuickAction();
    resume();
    await screen.findByText(/^3 photos ready/);
    expect(phone.pickerLaunches).toHaveLength(1);
  });

  test("asks before it leaves an unsaved preset, and waits until the dialog is gone", async () => {
    await launch();
    await tap(button("Presets"));
    await tap(button("New preset"));
    type("Name", "Visa");
    await triggerQuickAction();
    await tap(button("Discard"));
    expect(phone.pickerLaunches).toHaveLength(0);
    await finishTransition();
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
