import type { Feature } from '../services';
import { followBelt, forgetAccount } from './accountChanges';

export const members: Feature = {
  routes: [],
  onAthleteSaved: followBelt,
  onAthleteDeleting: forgetAccount,
};
