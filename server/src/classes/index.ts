import type { Feature } from '../services';
import { announceLastLessons } from './announce';
import { attendanceRoutes } from './attendanceRoutes';
import { releaseClassesOfFormerInstructors } from './classes';
import { classRoutes, exceptionRoutes } from './classRoutes';
import { forgetAttendance, logAttendance, mergeAttendance, unlogAttendance } from './history';

export const classes: Feature = {
  routes: [...classRoutes, ...exceptionRoutes, ...attendanceRoutes],
  onAthleteDeleting: forgetAttendance,
  onAcademyDeleting: announceLastLessons,
  onMemberLinked: (context, member) => logAttendance(context, member),
  onMemberUnlinking: unlogAttendance,
  onMembersMerged: mergeAttendance,

  async onAcademyChanged(context, academy, before) {
    if (academy.ownerId !== before.ownerId) await releaseClassesOfFormerInstructors(context, academy);
  },
};
