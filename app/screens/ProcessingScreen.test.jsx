import { act, screen, waitFor } from "@testing-library/react-native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { BackHandler } from "react-native";
import { phone } from "../../testing/fakes/phone";
import { button, holdEncodes, launch, tap } from "../../testing/phoneScreens";
import { cameraJpeg } from "../../testing/pictures";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
beforeEach(() => [activateKeepAwakeAsync, deactivateKeepAwake].forEach((call) => call.mockClear()));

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

test("the screen stays awake during a job, and no longer", async () => {
  const resume = holdEncodes();
  await launch();
  phone.photosToPick = [{ name: "1.jpg", bytes: await cameraJpeg() }];
  await tap(button("Choose photos"));
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  resume();
  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledTimes(1));
});
