import type { Feature } from '../services';

export const moderation: Feature = { routes: [] };
