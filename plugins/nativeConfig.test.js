// What a release build is made from: the projects that `expo prebuild` writes, and the manifests
// that Gradle merges in from the libraries.
const { DOMParser } = require("@xmldom/xmldom");
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

let project;

beforeAll(() => {
  project = fs.mkdtempSync(path.join(os.tmpdir(), "prebuild-"));
  for (const name of ["app.json", "package.json", "assets", "plugins"]) {
    fs.cpSync(name, path.join(project, name), { recursive: true });
  }
  fs.symlinkSync(path.resolve("node_modules"), path.join(project, "node_modules"), "junction");
  const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1" };
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: project,
    env,
    stdio: "pipe",
  });
});

afterAll(() => fs.rmSync(project, { recursive: true }));

const elementsOf = (file, tag) => [
  ...new DOMParser()
    .parseFromString(fs.readFileSync(file, "utf8"), "text/xml")
    .getElementsByTagName(tag),
];
const appManifest = (variant) =>
  path.join(project, "android/app/src", variant, "AndroidManifest.xml");

function permissionsIn(manifest) {
  const entries = ["uses-permission", "uses-permission-sdk-23"].flatMap((tag) =>
    elementsOf(manifest, tag),
  );
  const named = (isRemoval) =>
    entries
      .filter((entry) => (entry.getAttribute("tools:node") === "remove") === isRemoval)
      .map((entry) => entry.getAttribute("android:name"));
  return { asked: named(false), removed: named(true) };
}

test("an Android release build asks for no permission", () => {
  const libraryManifests = fs
    .readdirSync("node_modules", { recursive: true })
    .filter((file) => /src[/\\](main|release)[/\\]AndroidManifest\w*\.xml$/.test(file))
    .map((file) => path.join("node_modules", file));
  const askedByLibraries = libraryManifests.flatMap((manifest) => permissionsIn(manifest).asked);
  const { asked, removed } = permissionsIn(appManifest("main"));

  expect(askedByLibraries).toContain("android.permission.INTERNET");
  expect(asked).toEqual([]);
  expect(askedByLibraries.filter((permission) => !removed.includes(permission))).toEqual([]);
});

test.each(["debug", "debugOptimized"])("an Android %s build can reach Metro", (variant) => {
  expect(permissionsIn(appManifest(variant)).asked).toContain("android.permission.INTERNET");
});

test("Android has no auto-backup, rotates freely and follows dark mode", () => {
  const [application] = elementsOf(appManifest("main"), "application");
  const [activity] = elementsOf(appManifest("main"), "activity");
  const strings = fs.readFileSync(
    path.join(project, "android/app/src/main/res/values/strings.xml"),
    "utf8",
  );
  expect(application.getAttribute("android:allowBackup")).toBe("false");
  expect(activity.getAttribute("android:screenOrientation") ?? "unspecified").toBe("unspecified");
  expect(strings).toMatch(/user_interface_style"[^>]*>automatic</);
});

test("iOS supports tablets, follows dark mode, has the quick action and no microphone text", () => {
  const read = (file) =>
    fs.readFileSync(path.join(project, "ios", file), "utf8").replace(/>\s+</g, "><");
  const plist = read("PhotoResizer/Info.plist");
  expect(read("PhotoResizer.xcodeproj/project.pbxproj")).toContain(
    'TARGETED_DEVICE_FAMILY = "1,2"',
  );
  expect(plist).toContain("<key>UIUserInterfaceStyle</key><string>Automatic</string>");
  expect(plist).toContain(
    "<key>UIApplicationShortcutItemTitle</key><string>Resize photos</string>",
  );
  expect(plist).toContain("<key>UIApplicationShortcutItemType</key><string>resize-photos</string>");
  expect(plist).toContain("NSPhotoLibraryAddUsageDescription");
  expect(plist).not.toContain("NSMicrophoneUsageDescription");
});

test("Android's activity outlasts a change of font size, display size or language", () => {
  const [activity] = elementsOf(appManifest("main"), "activity");
  expect(activity.getAttribute("android:configChanges").split("|")).toEqual(
    expect.arrayContaining(["orientation", "uiMode", "fontScale", "density", "locale"]),
  );
});

test("Android has the icon that the quick action names", () => {
  const icon = "android/app/src/main/res/mipmap-anydpi-v26/resize_photos.xml";
  expect(elementsOf(path.join(project, icon), "foreground")).toHaveLength(1);
});

const patches = fs
  .readdirSync("patches")
  .map((name) => [name, fs.readFileSync(path.join("patches", name), "utf8")]);

test.each(patches)("%s is applied", (_, patch) => {
  for (const part of patch.split(/^\+\+\+ b\//m).slice(1)) {
    const source = fs.readFileSync(part.split("\n")[0], "utf8");
    for (const [added] of part.matchAll(/(?<=^\+).+/gm)) expect(source).toContain(added);
  }
});

test("no patched Kotlin is passed over for a prebuilt Android library", () => {
  const prebuilt = patches
    .filter(([, patch]) => patch.includes(".kt\n"))
    .map(([name]) => name.split("+")[0])
    .filter(
      (name) => require(`../node_modules/${name}/expo-module.config.json`).android.publication,
    );
  expect(require("../package.json").expo.autolinking.android.buildFromSource).toEqual(prebuilt);
});
