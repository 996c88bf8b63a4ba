import type { Feature } from '../services';

export const progress: Feature = { routes: [] };
