import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { phone } from "../../testing/fakes/phone";
import { convert, launch, tap } from "../../testing/phoneScreens";
import { cameraJpeg } from "../../testing/pictures";

const setWidth = (width) =>
  act(async () => Dimensions.set({ window: { width, height: 800, scale: 2, fontScale: 1 } }));
const openFirstReport = () => tap(screen.getByText("a.jpg"));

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
  expect(screen.queryByTestId("check-report")).toBeNull();
});
