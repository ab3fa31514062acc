import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import fs from "node:fs";
import path from "node:path";
import { filesIn, phone } from "../../testing/fakes/phone";
import { button, convert, launch, tap } from "../../testing/phoneScreens";
import { cameraJpeg } from "../../testing/pictures";

const NAMES = ["a_Email.jpg", "b [1]_Email.jpg"];
const sheetNames = () => phone.sheets.map((sheet) => sheet.map(({ name }) => name));

async function use(name) {
  await tap(button(name));
  await waitFor(() => expect(button(name)).toBeEnabled());
}

beforeEach(async () => {
  const bytes = await cameraJpeg();
  await launch();
  await convert("Email", [
    { name: "a.jpg", bytes },
    { name: "b [1].jpg", bytes },
    { name: "clip.mp4", bytes: Buffer.from("....ftypmp42") },
  ]);
});

test("the selected files go into one share sheet, even on a double tap", async () => {
  fireEvent.press(button("Share selected"));
  await use("Share selected");
  expect(sheetNames()).toEqual([NAMES]);
  expect(screen.queryByText(/could not be opened/)).toBeNull();
});

test("only what is selected is shared", async () => {
  await tap(button("Select none"));
  expect(button("Share selected")).toBeDisabled();
  await tap(button("Select all"));
  expect(screen.getByRole("checkbox", { name: "Select clip.mp4" })).not.toBeChecked();
  await tap(screen.getByRole("checkbox", { name: "Select a.jpg" }));
  await use("Share selected");
  expect(sheetNames()).toEqual([[NAMES[1]]]);
});

test("in Expo Go the files go one sheet after another", async () => {
  phone.hasMultiShare = false;
  await use("Share selected");
  expect(sheetNames()).toEqual(NAMES.map((name) => [name]));
});

test("without sharing the app says so, and saving still works and replaces nothing", async () => {
  phone.canShare = false;
  await use("Share selected");
  expect(screen.getByText(/Sharing is not available/)).toBeOnTheScreen();

  fs.writeFileSync(path.join(phone.documents, NAMES[0]), "mine");
  await use("Save to Files");
  expect(screen.getByText("Saved 2 files.")).toBeOnTheScreen();
  expect(fs.readFileSync(path.join(phone.documents, NAMES[0]), "utf8")).toBe("mine");
  expect(fs.readFileSync(path.join(phone.documents, "a_Email (2).jpg"))).toEqual(
    fs.readFileSync(path.join(phone.cache, "outputs", NAMES[0])),
  );
});

test("a cancelled folder choice saves nothing and is no error", async () => {
  phone.picksFolder = false;
  await use("Save to Files");
  expect(filesIn(phone.documents)).toEqual([]);
  expect(screen.queryByText(/Saved|cannot/)).toBeNull();
});

test("a disk that fills while saving leaves no partial file", async () => {
  phone.writesUntilFull = phone.writes + 1;
  await use("Save to Files");
  expect(screen.getByText(/Saved 1 of 2 files. Not enough free storage/)).toBeOnTheScreen();
  expect(filesIn(phone.documents)).toEqual([NAMES[0]]);
});

test("a file that is gone is named before anything is shared", async () => {
  fs.rmSync(path.join(phone.cache, "outputs", NAMES[0]));
  await use("Share selected");
  expect(phone.sheets).toEqual([]);
  expect(screen.getAllByTestId("result-row")[0]).toHaveTextContent(/removed the finished file/);
  await use("Share selected");
  expect(sheetNames()).toEqual([[NAMES[1]]]);
});
