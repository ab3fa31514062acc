import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { filesIn, phone } from "../../testing/fakes/phone";
import { button, convert, holdEncodes, launch, relaunch, tap } from "../../testing/phoneScreens";
import { cameraJpeg } from "../../testing/pictures";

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
  for (const words of ["Photo 1 of 3", "3 of 3 photos checked"]) {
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
