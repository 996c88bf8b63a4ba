import { useCallback, useState } from 'react';

import { useWhileAwake } from './useWhileAwake';

const TICK_MS = 15_000;

/** The device's time, refreshed often enough for a screen to follow a deadline while it stays open. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useWhileAwake(
    useCallback(() => {
      const timer = setTimeout(() => setNow(new Date()), Math.min(TICK_MS, now.getTime() + TICK_MS - Date.now()));
      return () => clearTimeout(timer);
    }, [now]),
  );
  return now;
}
