import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 400;
const SAME_SPOT_DP = 32;

let last = { timestamp: -Infinity, pageX: 0, pageY: 0 };

/**
 * Each step's main button appears where the last one was, so the second half
 * of a double tap on Start would land on Amen. A screen reader's press has no
 * time or place, and never counts as one.
 */
export function isSecondTap(event?: GestureResponderEvent): boolean {
  if (!event?.nativeEvent.timestamp) {
    return false;
  }
  const { timestamp, pageX, pageY } = event.nativeEvent;
  const second =
    timestamp - last.timestamp < DOUBLE_TAP_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < SAME_SPOT_DP;
  last = { timestamp, pageX, pageY };
  return second;
}
