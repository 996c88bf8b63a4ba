import { lazy, type ComponentType } from 'react';

import { StillPile, type PileProps } from './StillPile';

const PREFETCH_AFTER_MS = 2000;

// Gestures and animation are a large download that only the deck needs. The chunk holds nothing
// else, because Expo moves whatever two chunks share into the first load.
async function load(): Promise<{ default: ComponentType<PileProps> }> {
  try {
    return { default: (await import('./SwipePile')).SwipePile };
  } catch {
    return { default: StillPile };
  }
}

export const Pile = lazy(load);

// Fetched once the first screen is up, so that swiping works offline too.
setTimeout(() => ('requestIdleCallback' in window ? requestIdleCallback(load) : load()), PREFETCH_AFTER_MS);
