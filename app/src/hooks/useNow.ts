import { useEffect, useState } from 'react';

const TICK_MS = 15_000;

/** The device's time, refreshed often enough for a screen to follow a deadline while it stays open. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
