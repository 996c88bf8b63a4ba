import { wallClock } from '@jiu-jitsu/domain/localTime';
import { otherSide, type Side } from '@jiu-jitsu/domain/meetups';
import type { NotificationKind } from '@jiu-jitsu/domain/notifications';
import type { NotificationDetails } from '@jiu-jitsu/domain/schemas/notifications';

import { pushService } from '../notifications/pushService';
import { publish } from '../realtime/publish';
import type { Context } from '../services';
import { zoneNamed } from '../timeZones';
import { partyOn } from './lookup';
import type { MeetupRow } from './tables';

/** Updates both parties' open screens. */
export async function publishUpdate(context: Context, { id, kind, status, fromId, toId }: MeetupRow): Promise<void> {
  await publish(context, [fromId, toId], { type: `${kind}:update`, id, status });
}

/** A start as the clocks of the meetup's place show it. */
export function startDetails({ timeZone }: MeetupRow, startAt: Date): NotificationDetails {
  return { ...wallClock(zoneNamed(timeZone), startAt), timeZone };
}

/** A notification for each of `sides`, which names the other party. */
export function noticesFor(
  meetup: MeetupRow,
  kind: NotificationKind,
  sides: readonly Side[],
  more?: NotificationDetails,
) {
  const details = { ...startDetails(meetup, meetup.startAt), ...more };
  return sides.flatMap((side) => {
    const [userId, actorId] = [partyOn(meetup, side), partyOn(meetup, otherSide(side))];
    return userId && actorId ? { userId, kind, subjectId: meetup.id, actorId, details } : [];
  });
}

/** Updates both parties' screens, and notifies those on `sides`. */
export async function announce(
  context: Context,
  meetup: MeetupRow,
  kind: NotificationKind,
  sides: readonly Side[],
): Promise<void> {
  await publishUpdate(context, meetup);
  await pushService(context).notifyMany(noticesFor(meetup, kind, sides));
}

/** Has the parties of any number of meetups read again, with one event that names no cause. */
export function refreshParties(context: Context, meetups: Pick<MeetupRow, 'fromId' | 'toId'>[]): Promise<void> {
  const parties = meetups.flatMap(({ fromId, toId }) => [fromId, toId]);
  return publish(context, parties, { type: 'resync' });
}
