import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { phone } from "../../testing/fakes/phone";
import { button, holdEncodes, launch, tap } from "../../testing/phoneScreens";
import { cameraJpeg } from "../../testing/pictures";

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
  expect(await screen.findByText("1 of 3 photos checked · 2 cancelled")).toBeOnTheScreen();
});
