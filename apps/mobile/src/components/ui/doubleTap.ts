/** Long enough for a slow hand. */
export const DOUBLE_TAP_MS = 900;
/** Two taps this close are on the same spot. It is the size of the smallest touch target. */
const DOUBLE_TAP_REACH = 44;

interface PressEvent {
  timeStamp: number;
  /** From the corner of the screen, in a sheet too. */
  nativeEvent: { pageX?: number; pageY?: number };
}

interface Tap {
  time: number;
  pageX: number;
  pageY: number;
  repeats: boolean;
}

// Shared by all controls, since the second tap often lands on one that was not there for the first.
let lastTap: Tap | undefined;

/**
 * Remembers a tap. Returns false for the second half of a double tap, and for a control that has
 * only just come under the finger. `repeats` is for a control that is meant to be tapped again and
 * again, such as a stepper.
 */
export function acceptTap(
  event: PressEvent | undefined,
  repeats = false,
  hasJustMoved = false
): boolean {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses without touching a place.
  if (!event || !pageX || !pageY) return true;
  if (hasJustMoved) return false;

  const tap = { time: event.timeStamp, pageX, pageY, repeats };
  if (lastTap && isDoubleTap(lastTap, tap)) return false;
  lastTap = tap;
  return true;
}

function isDoubleTap(first: Tap, second: Tap): boolean {
  if (first.repeats && second.repeats) return false;
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  return distance < DOUBLE_TAP_REACH && Math.abs(second.time - first.time) < DOUBLE_TAP_MS;
}
