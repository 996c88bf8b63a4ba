import { onDemand } from '@/components/onDemand';

import { StillPile, type PileProps } from './StillPile';

const PREFETCH_AFTER_MS = 2000;

// Gestures and animation are a large download that only the deck needs. The chunk holds nothing
// else, because Expo moves whatever two chunks share into the first load.
const { Component, prefetch } = onDemand<PileProps>(async () => (await import('./SwipePile')).SwipePile, StillPile, {
  isOptional: true,
});

export const Pile = Component;

// Fetched once the first screen is up, so that swiping works offline too.
setTimeout(() => ('requestIdleCallback' in window ? requestIdleCallback(prefetch) : prefetch()), PREFETCH_AFTER_MS);
