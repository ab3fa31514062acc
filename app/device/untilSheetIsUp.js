const OPENING_MS = 1500;

/**
 * Waits until a share sheet fails to open, closes, or has had the time to cover the screen. Some
 * never report back, and one that is up keeps taps from the app anyway.
 */
export const untilSheetIsUp = (sheet) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, OPENING_MS);
    sheet.then(resolve, reject).finally(() => clearTimeout(timer));
  });
