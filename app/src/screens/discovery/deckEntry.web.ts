import { lazy } from 'react';

const PREFETCH_AFTER_MS = 2000;

// Gestures and animation are a large download that only the deck needs.
const load = async () => ({ default: (await import('./Deck')).Deck });
export const Deck = lazy(load);

// Fetched once the first screen is up, so that the deck opens offline too. If that fails, opening it tries again.
const prefetch = () => void load().catch(() => {});
setTimeout(() => ('requestIdleCallback' in window ? requestIdleCallback(prefetch) : prefetch()), PREFETCH_AFTER_MS);
