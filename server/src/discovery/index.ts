import type { Feature } from '../services';

export const discovery: Feature = { routes: [] };
