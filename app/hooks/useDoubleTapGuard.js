import { useId } from "react";

// From one lift of the finger to the next, and how far it strays in between.
const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_DISTANCE = 40;

let lastTap = null;

/**
 * Returns `isStray(event)`: whether a press is the second half of a double tap that began on
 * another control. A button whose `label` has changed counts as another.
 */
export default function useDoubleTapGuard(label) {
  const control = `${useId()} ${label}`;

  return function isStray(event) {
    const { pageX, pageY, timestamp, timeStamp, pointerType, detail } = event?.nativeEvent ?? {};
    // Keys and screen readers press at no place. A browser gives them a click count of 0.
    if (pageX === undefined || detail === 0) return false;

    // The event's own time, because drawing the next screen delays its delivery.
    const tap = { control, pageX, pageY, time: timestamp ?? timeStamp };
    // The system counts a mouse's clicks itself, by the user's own setting.
    const isSingleClick = pointerType === "mouse" && detail === 1;
    const isSecondHalf =
      !isSingleClick &&
      lastTap !== null &&
      lastTap.control !== control &&
      tap.time - lastTap.time < DOUBLE_TAP_MS &&
      Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP_DISTANCE;
    if (!isSecondHalf) lastTap = tap;
    return isSecondHalf;
  };
}
