export const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 24;

let previousTap = null;

/**
 * Whether `pressEvent` is the second tap of a double tap whose first tap replaced the screen or
 * dialog, so that it hit a different control. `controlId` identifies the control that it hit.
 */
export function isTapThrough(pressEvent, controlId) {
  const { pageX, pageY, timestamp } = pressEvent?.nativeEvent ?? {};
  // Only a native touch has a timestamp. Keyboard and screen-reader activations do not.
  if (timestamp === undefined) return false;

  const firstTap = previousTap;
  previousTap = { pageX, pageY, timestamp, controlId };
  return (
    firstTap !== null &&
    firstTap.controlId !== controlId &&
    timestamp - firstTap.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - firstTap.pageX, pageY - firstTap.pageY) <
      DOUBLE_TAP_RADIUS
  );
}
