const DOUBLE_TAP_MS = 350;
const SAME_SPOT_POINTS = 32;

// Shared by all controls, because the first tap may move the rows or change the screen under the second.
let last = { at: -Infinity };

/**
 * True for the second half of a double tap: soon after the last tap, and not clearly elsewhere.
 * Controls that are meant to be tapped in a row say that it `repeats`.
 */
export const isSecondTap = (event, repeats = false) => {
  // The event's own time, since drawing the first tap's result may hold up the second.
  const tap = {
    at: event?.timeStamp ?? performance.now(),
    x: event?.nativeEvent?.pageX,
    y: event?.nativeEvent?.pageY,
    repeats,
  };
  const isElsewhere = Math.hypot(tap.x - last.x, tap.y - last.y) > SAME_SPOT_POINTS;
  if (Math.abs(tap.at - last.at) < DOUBLE_TAP_MS && !isElsewhere && !(repeats && last.repeats)) return true;
  last = tap;
  return false;
};
