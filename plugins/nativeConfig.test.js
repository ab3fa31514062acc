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

test("the patch that keeps a cold start's quick action is applied", () => {
  const delegate = fs.readFileSync("node_modules/expo-quick-actions/ios/AppDelegate.swift", "utf8");
  expect(delegate).toMatch(/performActionFor.*\n\s*initialAction = shortcutItem/);
});
