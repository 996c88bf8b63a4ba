import type { Backdrop } from '@jiu-jitsu/domain/schemas/discovery';

/** Written by `npm run build`, in scripts/buildMap.ts. */
export const roughWorld: Pick<Backdrop, 'land' | 'towns'>;
