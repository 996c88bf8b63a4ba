import { useState, type CSSProperties } from 'react';

import { colors } from '@/constants/theme';

import type { PaneProps } from './Pane';

const PANE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
};
const SHOWN: CSSProperties = { ...PANE, zIndex: 1, backgroundColor: colors.page };
const INVISIBLE: CSSProperties = { ...PANE, visibility: 'hidden' };
const SKIPPED: CSSProperties = CSS.supports('content-visibility', 'hidden')
  ? { ...PANE, contentVisibility: 'hidden' }
  : INVISIBLE;

/**
 * With `content-visibility`, a hidden screen keeps its layout and scroll position, and costs nothing to show again.
 * It is never measured, though, so one that has not been shown yet is only made invisible.
 */
export function Pane({ isShown, children }: PaneProps) {
  const [wasShown, setWasShown] = useState(isShown);
  if (isShown && !wasShown) setWasShown(true);
  return (
    <div aria-hidden={!isShown || undefined} style={isShown ? SHOWN : wasShown ? SKIPPED : INVISIBLE}>
      {children}
    </div>
  );
}
