import { otherSide, type Side } from '@jiu-jitsu/domain/meetups';
import type { NotificationKind } from '@jiu-jitsu/domain/notifications';

import { pushService } from '../notifications/pushService';
import { publish } from '../realtime/publish';
import type { Context } from '../services';
import { partyOn } from './lookup';
import type { MeetupRow } from './tables';

/** Updates both parties' open screens. */
export async function publishUpdate(context: Context, { id, kind, status, fromId, toId }: MeetupRow): Promise<void> {
  await publish(context, [fromId, toId], { type: `${kind}:update`, id, status });
}

/** Updates both parties' screens, and notifies those on `sides`. */
export async function announce(
  context: Context,
  meetup: MeetupRow,
  kind: NotificationKind,
  sides: readonly Side[],
): Promise<void> {
  await publishUpdate(context, meetup);
  for (const side of sides) {
    const [userId, actorId] = [partyOn(meetup, side), partyOn(meetup, otherSide(side))];
    if (userId && actorId) await pushService(context).notify(userId, { kind, subjectId: meetup.id, actorId });
  }
}
