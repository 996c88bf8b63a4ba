import type { Feature } from '../services';

export const academies: Feature = { routes: [] };
