import type { NotificationKind } from '@jiu-jitsu/domain/notifications';

import { pushService } from '../notifications/pushService';
import { publish } from '../realtime/publish';
import type { Context } from '../services';
import type { AcademyRow } from './tables';

/** Notifies athletes of something at an academy. `actorId` is the person whom the text names, if it names one. */
export async function tell(
  context: Context,
  { id, name }: Pick<AcademyRow, 'id' | 'name'>,
  athleteIds: string[],
  kind: NotificationKind,
  actorId?: string,
): Promise<void> {
  const notice = { kind, subjectId: id, actorId, details: { academy: name } };
  await pushService(context).notifyMany(athleteIds.map((userId) => ({ userId, ...notice })));
  await publish(context, athleteIds, { type: 'academy:update' });
}
