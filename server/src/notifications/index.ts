import type { Feature } from '../services';

export const notifications: Feature = { routes: [] };
