import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP } from '@/constants/theme';

/**
 * Covers the tapped spot for a moment, so that a second tap reaches nothing. That also protects the browser's
 * own inputs and lists, which no handler of ours could stop from opening.
 */
export function acceptTap(event: GestureResponderEvent | undefined): boolean {
  const click: unknown = event?.nativeEvent;
  // A click made with the keyboard counts no taps.
  if (!(click instanceof MouseEvent) || click.detail === 0) return true;

  const { reach, ms } = DOUBLE_TAP;
  const cover = document.createElement('div');
  cover.style.cssText = `position: fixed; z-index: 2147483647; cursor: pointer; touch-action: manipulation;
    -webkit-tap-highlight-color: transparent; width: ${2 * reach}px; height: ${2 * reach}px;
    left: ${click.clientX - reach}px; top: ${click.clientY - reach}px`;
  // The focus stays where the first tap put it.
  cover.onmousedown = (press) => press.preventDefault();
  cover.onwheel = () => cover.remove();
  document.body.append(cover);
  // An animation starts with the next frame, so a slow device's drawing does not use the time up.
  cover.animate(null, ms).onfinish = () => cover.remove();
  return true;
}
