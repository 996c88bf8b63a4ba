import type { Feature } from '../services';
import { academyRoutes } from './academyRoutes';
import { releaseClassesOfFormerInstructors } from '../classes/classes';
import { followRoutes } from './followRoutes';

export const academies: Feature = {
  routes: [...academyRoutes, ...followRoutes],

  /** Neither of the two stays an instructor at an academy that the other owns. */
  async onBlocked(context, blockerId, blockedId) {
    const pair = [blockerId, blockedId];
    const owned = await context.db.selectFrom('academies').selectAll().where('ownerId', 'in', pair).execute();
    for (const academy of owned) {
      const athleteId = academy.ownerId === blockerId ? blockedId : blockerId;
      await context.db
        .deleteFrom('academyInstructors')
        .where((row) => row.and({ academyId: academy.id, athleteId }))
        .execute();
      await releaseClassesOfFormerInstructors(context, academy);
    }
  },
};
