import { act, screen, waitFor } from "@testing-library/react-native";
import { activity } from "expo-keep-awake";
import { BackHandler } from "react-native";
import { phone } from "../../testing/fakes/phone";
import { button, holdEncodes, launch, tap } from "../../testing/phoneScreens";
import { cameraJpeg } from "../../testing/pictures";
import { keepScreenAwake } from "../device/keepAwake";

// As ExpoKeepAwakeManager.kt, whose record outlives the window that it describes.
jest.mock("expo-keep-awake", () => {
  const activity = { window: { isKeptOn: false } };
  let isActivated = false;
  async function setActivated(wanted) {
    if (!activity.window) throw new Error("The current activity is no longer available");
    if (isActivated !== wanted) activity.window.isKeptOn = isActivated = wanted;
  }
  return {
    activity,
    activateKeepAwakeAsync: () => setActivated(true),
    deactivateKeepAwake: () => setActivated(false),
  };
});

const backListeners = jest.spyOn(BackHandler, "addEventListener");
const pressSystemBack = () => act(async () => backListeners.mock.lastCall[1]());

test.each([
  ["Cancel", () => tap(button("Cancel"))],
  ["the system's Back", pressSystemBack],
])("%s stops after the current photo and leads to Results", async (_, stop) => {
  const bytes = await cameraJpeg();
  const resume = holdEncodes();
  await launch();
  phone.photosToPick = ["1.jpg", "2.jpg", "3.jpg"].map((name) => ({ name, bytes }));
  await tap(button("Choose photos"));
  await stop();
  expect(button("Stopping after this photo…")).toBeOnTheScreen();
  resume();
  expect(await screen.findByText(/^1 of 3 photos ready/)).toBeOnTheScreen();
  expect(screen.getByText("2 cancelled")).toBeOnTheScreen();
});

async function expectAwakeForOneJob() {
  const resume = holdEncodes();
  await launch();
  phone.photosToPick = [{ name: "1.jpg", bytes: await cameraJpeg() }];
  await tap(button("Choose photos"));
  expect(activity.window.isKeptOn).toBe(true);
  resume();
  await waitFor(() => expect(activity.window.isKeptOn).toBe(false));
}

test("the screen stays awake during a job, and no longer", expectAwakeForOneJob);

test("the screen stays awake though an earlier job lost its activity", async () => {
  const release = await act(async () => keepScreenAwake());
  activity.window = null;
  await act(async () => release());
  activity.window = { isKeptOn: false };
  await expectAwakeForOneJob();
});
