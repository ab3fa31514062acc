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

async function convertAgain(photos) {
  await tap(button("Back"));
  await convert("Email", photos);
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
  await tap(screen.getAllByRole("checkbox")[0]);
  await use("Share selected");
  expect(sheetNames()).toEqual([[NAMES[1]]]);
});

test("one file is shared under its own name, and no copy is staged", async () => {
  await tap(screen.getAllByRole("checkbox")[1]);
  await use("Share selected");
  expect(sheetNames()).toEqual([[NAMES[0]]]);
  expect(filesIn(phone.cache)).toEqual(NAMES.map((name) => `outputs/${name}`));
});

test("a sheet that never reports back leaves sharing and saving usable", async () => {
  phone.sheetsReportBack = false;
  await use("Share selected");
  await tap(screen.getAllByRole("checkbox")[1]);
  await use("Share selected");
  await use("Share selected");
  expect(sheetNames()).toEqual([NAMES, [NAMES[0]], [NAMES[0]]]);
  await use("Save to Files");
  expect(screen.getByText("Saved 1 file.")).toBeOnTheScreen();
});

describe("in Expo Go", () => {
  beforeEach(async () => {
    phone.isExpoGo = true;
    await tap(button("Share selected"));
    await waitFor(() => expect(button("Share next")).toBeEnabled());
  });

  test("each further sheet waits for a tap", async () => {
    expect(sheetNames()).toEqual([[NAMES[0]]]);
    expect(screen.getByText(/1 file to go/)).toBeOnTheScreen();
    await tap(button("Share next"));
    await waitFor(() => expect(button("Share selected")).toBeEnabled());
    expect(sheetNames()).toEqual(NAMES.map((name) => [name]));
  });

  test.each(["Stop sharing", "Select none"])("%s ends the sheets", async (name) => {
    await tap(button(name));
    expect(screen.queryByText("Share next")).toBeNull();
    expect(phone.sheets).toHaveLength(1);
  });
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

test("saving again and again counts on, past where Android's own counter gives up", async () => {
  fs.writeFileSync(path.join(phone.documents, NAMES[0]), "mine");
  for (let counter = 1; counter <= 40; counter += 1) {
    fs.writeFileSync(path.join(phone.documents, `a_Email (${counter}).jpg`), "mine");
  }
  await convertAgain([{ name: "a.jpg", bytes: await cameraJpeg() }]);
  const before = filesIn(phone.documents);
  await use("Save to Files");
  expect(filesIn(phone.documents)).toEqual([...before, "a_Email (41).jpg"].sort());
});

test("saving replaces no folder that has the file's name, in a cloud's folder either", async () => {
  phone.isFolderLocal = false;
  fs.mkdirSync(path.join(phone.documents, NAMES[0]));
  fs.writeFileSync(path.join(phone.documents, NAMES[0], "inside"), "mine");
  await use("Save to Files");
  expect(filesIn(phone.documents)).toEqual([
    phone.isAndroid ? "a_Email (1).jpg" : "a_Email (2).jpg",
    `${NAMES[0]}/inside`,
    NAMES[1],
  ]);
});

test("a notice goes when the selection changes", async () => {
  await use("Save to Files");
  expect(screen.getByText("Saved 2 files.")).toBeOnTheScreen();
  await tap(screen.getAllByRole("checkbox")[0]);
  expect(screen.queryByText("Saved 2 files.")).toBeNull();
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

describe.each([
  ["gone", (file) => fs.rmSync(file), /removed the finished file/],
  [
    "changed at the same length",
    (file) => fs.writeFileSync(file, fs.readFileSync(file).fill(7, 700, 701)),
    /not the one that was checked/,
  ],
])("a file that is %s", (_, spoil, reason) => {
  beforeEach(() => spoil(path.join(phone.cache, "outputs", NAMES[0])));

  test("fails its row before anything is shared", async () => {
    await use("Share selected");
    expect(phone.sheets).toEqual([]);
    expect(screen.getByText(/Nothing was shared: 1 finished file/)).toBeOnTheScreen();
    expect(screen.getAllByTestId("result-row")[0]).toHaveTextContent(reason);
    await use("Share selected");
    expect(sheetNames()).toEqual([[NAMES[1]]]);
  });

  test("fails its row, and only the others are saved", async () => {
    await use("Save to Files");
    expect(filesIn(phone.documents)).toEqual([NAMES[1]]);
    expect(screen.getByText(/Saved 1 of 2 files. 1 finished file had/)).toBeOnTheScreen();
    expect(screen.getAllByTestId("result-row")[0]).toHaveTextContent(reason);
  });
});
