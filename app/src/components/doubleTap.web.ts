import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP } from '@/constants/theme';

const { reach, ms } = DOUBLE_TAP;
let lastCovering: Animation | undefined;

const cover = document.body.appendChild(document.createElement('div'));
cover.style.cssText = `position: fixed; z-index: 2147483647; visibility: hidden; cursor: pointer;
  left: ${-reach}px; top: ${-reach}px; width: ${2 * reach}px; height: ${2 * reach}px;
  touch-action: manipulation; -webkit-tap-highlight-color: transparent`;
// The focus stays where the first tap put it.
cover.onmousedown = (press) => press.preventDefault();
cover.onwheel = () => lastCovering?.cancel();

/**
 * Covers the tapped spot for a moment, so that a second tap reaches nothing. That also protects the browser's
 * own inputs and lists, which no handler of ours could stop from opening.
 */
export function acceptTap(event: GestureResponderEvent | undefined): boolean {
  const click: unknown = event?.nativeEvent;
  // A click made with the keyboard counts no taps.
  if (!(click instanceof MouseEvent) || click.detail === 0) return true;

  const onTheSpot = { visibility: 'visible', transform: `translate(${click.clientX}px, ${click.clientY}px)` };
  lastCovering?.cancel();
  // Unlike a timer, an animation's delay starts with the next frame, so a slow device's drawing does not use it up.
  lastCovering = cover.animate([onTheSpot, onTheSpot], { delay: ms, fill: 'backwards' });
  return true;
}
