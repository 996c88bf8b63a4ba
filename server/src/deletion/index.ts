import type { Feature } from '../services';

export const deletion: Feature = { routes: [] };
