import type { Feature } from '../services';
import { feeRoutes } from './feeRoutes';

export const fees: Feature = { routes: feeRoutes };
