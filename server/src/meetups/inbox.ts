import type { InboxTab } from '@jiu-jitsu/domain/meetups';
import { Id, Instant, type Page } from '@jiu-jitsu/domain/schemas/common';
import type { AwaitingCounts, Meetup } from '@jiu-jitsu/domain/schemas/meetups';
import { sql } from 'kysely';
import Type from 'typebox';

import { keysetPaging } from '../http/paging';
import type { RequestContext } from '../http/route';
import { asOwn, meetupsOf } from './lookup';
import { presenterFor } from './present';
import { isCurrentSql, statusAtSql } from './status';

const paging = keysetPaging(Type.Object({ startAt: Instant, id: Id }));

/** The domain's `inboxTabOf`. */
function tabSql({ viewer, now }: RequestContext) {
  return sql<InboxTab>`(case
    when ${statusAtSql(now)} = 'pending' then
      case when (meetups.turn = 'from') = (meetups.from_id = ${viewer.id}) then 'incoming' else 'outgoing' end
    when ${isCurrentSql(now)} then 'upcoming'
    else 'past' end)`;
}

/** The soonest first, and the latest first under Past. */
export async function listInbox(context: RequestContext, tab: InboxTab, cursor?: string): Promise<Page<Meetup>> {
  const after = paging.read(cursor);
  const [direction, beyond] = tab === 'past' ? (['desc', '<'] as const) : (['asc', '>'] as const);
  let query = meetupsOf(context.db, context.viewer.id).selectAll('meetups').where(tabSql(context), '=', tab);
  if (after)
    query = query.where(sql`(meetups.start_at, meetups.id)`, beyond, sql`(${new Date(after.startAt)}, ${after.id})`);

  const rows = await query
    .orderBy('meetups.startAt', direction)
    .orderBy('meetups.id', direction)
    .limit(paging.limit)
    .execute();
  const meetups = rows.map((row) => asOwn(context, row));
  const present = await presenterFor(context, meetups);
  return paging.page(meetups, ({ startAt, id }) => ({ startAt: startAt.toISOString(), id }), present);
}

export function countAwaiting(context: RequestContext): Promise<AwaitingCounts> {
  const { db, viewer, now } = context;
  const status = statusAtSql(now);
  const ownVerdict = sql`case when meetups.from_id = ${viewer.id} then meetups.from_verdict else meetups.to_verdict end`;
  const owesResult = sql<boolean>`${status} = 'disputed' or (${status} = 'awaiting_result' and ${ownVerdict} is null)`;
  return meetupsOf(db, viewer.id)
    .where(isCurrentSql(now))
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere(tabSql(context), '=', 'incoming').as('answers'),
      fn.countAll<number>().filterWhere(owesResult).as('results'),
    ])
    .executeTakeFirstOrThrow();
}
