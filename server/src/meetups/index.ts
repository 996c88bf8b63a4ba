import type { Feature } from '../services';

export const meetups: Feature = { routes: [] };
