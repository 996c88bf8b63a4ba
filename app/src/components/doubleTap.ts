import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP } from '@/constants/theme';

let last = { pageX: 0, pageY: 0, timestamp: -Infinity };

/** False for the second tap of a double tap, whatever lies under the finger by then. A tap elsewhere counts at once. */
export function acceptTap(event: GestureResponderEvent | undefined): boolean {
  const { pageX, pageY, timestamp = 0 } = event?.nativeEvent ?? {};
  // A screen reader or a keyboard presses with no position.
  if (pageX === undefined || pageY === undefined) return true;
  const isSameSpot = Math.max(Math.abs(pageX - last.pageX), Math.abs(pageY - last.pageY)) <= DOUBLE_TAP.reach;
  if (isSameSpot && timestamp - last.timestamp < DOUBLE_TAP.ms) return false;
  last = { pageX, pageY, timestamp };
  return true;
}
