import type { Feature } from '../services';

export const search: Feature = { routes: [] };
