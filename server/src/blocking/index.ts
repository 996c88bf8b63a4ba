import type { Feature } from '../services';

export const blocking: Feature = { routes: [] };
