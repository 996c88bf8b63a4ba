import { Id, Instant, type Page } from '@jiu-jitsu/domain/schemas/common';
import type { BlockedPerson } from '@jiu-jitsu/domain/schemas/safety';
import { sql } from 'kysely';
import Type from 'typebox';

import { lockAthletes } from '../athletes/lookup';
import { visibleTo } from '../athletes/visibility';
import { keysetPaging } from '../http/paging';
import type { RequestContext } from '../http/route';

const paging = keysetPaging(Type.Object({ createdAt: Instant, id: Id }));

/** Any id is stored alike, so that the reply and the list say nothing about whose it is. */
export async function block(context: RequestContext, blockedId: string): Promise<void> {
  const { db, now, viewer, services } = context;
  if (blockedId === viewer.id) return;

  const pair = await lockAthletes(db, [viewer.id, blockedId]);
  const wasVisible = sql<boolean>`exists (select from athletes where id = ${blockedId} and ${visibleTo(viewer.id)})`;
  const added = await db
    .insertInto('blocks')
    .values({ blockerId: viewer.id, blockedId, wasVisible, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('blockedId')
    .executeTakeFirst();

  if (!added || pair.length < 2) return;
  for (const feature of services.features) await feature.onBlocked?.(context, viewer.id, blockedId);
}

export async function unblock({ db, viewer }: RequestContext, blockedId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where((row) => row.and({ blockerId: viewer.id, blockedId }))
    .execute();
}

/** Newest first. A block in the other direction, earlier or later, must not show in any row. */
export async function listBlocks({ db, viewer }: RequestContext, cursor?: string): Promise<Page<BlockedPerson>> {
  const after = paging.read(cursor);
  let query = db
    .selectFrom('blocks')
    .leftJoin('athletes', (join) =>
      join
        .onRef('athletes.id', '=', 'blocks.blockedId')
        .on('blocks.wasVisible', '=', true)
        .on('athletes.suspended', '=', false),
    )
    .select(['blocks.blockedId as id', 'athletes.displayName', 'blocks.createdAt'])
    .where('blocks.blockerId', '=', viewer.id)
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('blocks.blockedId', 'desc')
    .limit(paging.limit);
  if (after) {
    query = query.where(
      sql<boolean>`(blocks.created_at, blocks.blocked_id) < (${new Date(after.createdAt)}, ${after.id})`,
    );
  }

  const rows = (await query.execute()).map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return paging.page(
    rows,
    ({ createdAt, id }) => ({ createdAt, id }),
    (row) => row,
  );
}
