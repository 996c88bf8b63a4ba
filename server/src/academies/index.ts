import type { Feature } from '../services';
import { academyRoutes } from './academyRoutes';
import { followRoutes } from './followRoutes';
import { instructorRoutes, removeInstructors } from './instructors';
import { writeAcademy } from './save';

export const academies: Feature = {
  routes: [...academyRoutes, ...followRoutes, ...instructorRoutes],

  /** Neither of the two stays an instructor, or the next owner, at an academy that the other owns. */
  async onBlocked(context, blockerId, blockedId) {
    const pair = [blockerId, blockedId];
    const owned = await context.db.selectFrom('academies').selectAll().where('ownerId', 'in', pair).execute();
    for (const academy of owned) {
      const otherId = academy.ownerId === blockerId ? blockedId : blockerId;
      await removeInstructors(context, academy, [otherId]);
      if (academy.nextOwnerId === otherId) await writeAcademy(context, academy, { nextOwnerId: null });
    }
  },
};
