// Chromium drops downloads when more than ten start within a second.
const PAUSE_MS = 120;
const KEEP_URL_MS = 60000;

export async function download(file) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_URL_MS);
  await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
}
