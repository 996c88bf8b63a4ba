import { onDemand } from '@/components/onDemand';

import { StillPile, type PileProps } from './StillPile';

// Gestures and animation are a large download that only the deck needs.
const { Component } = onDemand<PileProps>(async () => (await import('./SwipePile')).SwipePile, StillPile, {
  isOptional: true,
});

export const Pile = Component;
