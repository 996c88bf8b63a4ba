import { CursorQuery, Id, Page } from '@jiu-jitsu/domain/schemas/common';
import { BlockedPerson } from '@jiu-jitsu/domain/schemas/safety';
import Type from 'typebox';

import { route } from '../http/route';
import type { Feature } from '../services';
import { block, listBlocks, unblock } from './blocks';

const ONE_BLOCK = { url: '/blocks/:userId', params: Type.Object({ userId: Id }) };

export const blocking: Feature = {
  routes: [
    route(
      { method: 'GET', url: '/blocks', summary: 'Whom you blocked', query: CursorQuery, reply: Page(BlockedPerson) },
      (context, { query }) => listBlocks(context, query.cursor),
    ),
    route(
      { ...ONE_BLOCK, method: 'PUT', summary: 'Block someone; any id gets the same answer' },
      (context, { params }) => block(context, params.userId),
    ),
    route({ ...ONE_BLOCK, method: 'DELETE', summary: 'Lift your own block' }, (context, { params }) =>
      unblock(context, params.userId),
    ),
  ],

  async onAthleteDeleting({ db }, athlete) {
    await db.deleteFrom('blocks').where('blockedId', '=', athlete.id).execute();
  },
};
