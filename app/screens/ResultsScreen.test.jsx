import { act, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import fs from "node:fs";
import path from "node:path";
import { Dimensions } from "react-native";
import { phone } from "../../testing/fakes/phone";
import { button, convert, launch, tap } from "../../testing/phoneScreens";
import { cameraJpeg } from "../../testing/pictures";

// Its gestures need a UI thread, so the browser checks try them.
jest.mock("../components/ZoomGallery", () => "ZoomGallery");

const setWidth = (width) =>
  act(async () => Dimensions.set({ window: { width, height: 800, scale: 2, fontScale: 1 } }));
const openFirstReport = () => tap(screen.getByText("a_Email.jpg"));

beforeEach(async () => {
  const bytes = await cameraJpeg();
  await launch();
  await convert("Email", [
    { name: "a.jpg", bytes },
    { name: "b [1].jpg", bytes },
    { name: "clip.mp4", bytes: Buffer.from("....ftypmp42") },
  ]);
});

test("the report says when the system hid the original's location", async () => {
  await openFirstReport();
  const before = phone.isAndroid ? "Hidden by the system" : "Yes";
  expect(screen.getByLabelText(`Location: before, ${before}; after, No`)).toBeOnTheScreen();
  expect(screen.getByText("APP2 · Color profile")).toBeOnTheScreen();
});

test("the report follows the window to the side of the list at 700 dp, and back", async () => {
  await setWidth(699);
  await openFirstReport();
  expect(screen.queryAllByTestId("result-row")).toHaveLength(0);
  await setWidth(700);
  expect(screen.getAllByTestId("result-row")).toHaveLength(3);
  expect(screen.getByTestId("check-report")).toHaveTextContent(/a_Email\.jpg/);
  await setWidth(500);
  expect(screen.queryAllByTestId("result-row")).toHaveLength(0);
  expect(screen.getByTestId("check-report")).toHaveTextContent(/a_Email\.jpg/);
});

test("a report that was closed stays closed", async () => {
  await openFirstReport();
  await tap(button("Back"));
  await setWidth(500);
  expect(screen.queryByTestId("check-report")).toBeNull();
});

test("pictures come from the stored files, are decoded small and are never cached", async () => {
  await openFirstReport();
  const pictures = screen.UNSAFE_getAllByType(Image).map(({ props }) => props);
  const stored = (name) => fs.readFileSync(path.join(phone.cache, "outputs", name));
  expect(pictures.map(({ source }) => fs.readFileSync(new URL(source.uri)))).toEqual(
    ["a_Email.jpg", "b [1]_Email.jpg", "a_Email.jpg"].map(stored),
  );
  for (const picture of pictures) {
    expect(picture).toMatchObject({ cachePolicy: "none", enforceEarlyResizing: true });
    expect(picture.allowDownscaling).not.toBe(false);
  }
});

test("the viewer outlasts a rotation, and closes on the report of the photo that it showed", async () => {
  await openFirstReport();
  await tap(screen.getByTestId("finished-picture"));
  await tap(button("Next photo"));
  await setWidth(800);
  expect(screen.getByTestId("picture-viewer")).toHaveTextContent(/2 of 2/);
  await tap(button("Close"));
  expect(screen.getAllByTestId("result-row")).toHaveLength(3);
  expect(screen.getByTestId("check-report")).toHaveTextContent(/b \[1\]_Email\.jpg/);
});
