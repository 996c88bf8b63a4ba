import type { Feature } from '../services';
import { academyRoutes } from './academyRoutes';
import { attendanceRoutes } from './attendanceRoutes';
import { releaseClassesOfFormerInstructors } from './classes';
import { classRoutes } from './classRoutes';
import { feeRoutes } from './feeRoutes';
import { followRoutes } from './followRoutes';

export const academies: Feature = {
  routes: [...academyRoutes, ...followRoutes, ...classRoutes, ...attendanceRoutes, ...feeRoutes],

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
