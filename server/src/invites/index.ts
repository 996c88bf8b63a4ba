import type { Feature } from '../services';

export const invites: Feature = { routes: [] };
