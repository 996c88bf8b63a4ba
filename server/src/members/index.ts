import { tell } from '../academies/tell';
import type { Feature } from '../services';
import { followBelt, forgetAccount } from './accountChanges';
import { fileRoutes } from './fileRoutes';
import { handoverRoutes } from './handover';
import { joinRoutes } from './joinRoutes';
import { athleteIdsOnRoster } from './lookup';
import { memberRoutes } from './memberRoutes';

export const members: Feature = {
  routes: [...memberRoutes, ...fileRoutes, ...joinRoutes, ...handoverRoutes],
  async onAcademyDeleting(context, academy) {
    const others = (await athleteIdsOnRoster(context.db, academy.id)).filter((id) => id !== academy.ownerId);
    await tell(context, academy, others, 'academy_deleted');
  },
  onAthleteSaved: followBelt,
  onAthleteDeleting: forgetAccount,
};
