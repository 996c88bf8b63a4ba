import type { Feature } from '../services';

export const chat: Feature = { routes: [] };
