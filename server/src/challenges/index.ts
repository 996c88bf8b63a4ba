import type { Feature } from '../services';

export const challenges: Feature = { routes: [] };
