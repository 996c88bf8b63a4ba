import type { Feature } from '../services';
import { endFeeOnLeaving, mergeFees } from './changes';
import { feeRoutes } from './feeRoutes';
import { sweepFees } from './notices';

export const fees: Feature = {
  routes: feeRoutes,
  sweep: sweepFees,
  onMembershipEnded: endFeeOnLeaving,
  onMembersMerged: mergeFees,
};
