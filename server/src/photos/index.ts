import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import { StoredPhoto } from '@jiu-jitsu/domain/schemas/athletes';
import { IdParams, OneOf } from '@jiu-jitsu/domain/schemas/common';
import Type from 'typebox';

import { newId } from '../db/ids';
import { notFound } from '../http/errors';
import { route } from '../http/route';
import type { Feature } from '../services';
import { readPhoto } from './resize';
import { photoUrl } from './store';

// Long enough for a queued profile change to arrive; the count keeps uploads from filling the disk.
const UNUSED_KEPT_DAYS = 30;
const UNUSED_KEPT_COUNT = 30;

export const photos: Feature = {
  routes: [
    route(
      {
        method: 'POST',
        url: '/photos',
        summary: 'Upload a photo, to be named in a profile or an academy',
        access: 'account',
        readUpload: readPhoto,
        status: 201,
        reply: StoredPhoto,
      },
      async ({ db, viewer, now }, { upload: [large, small] }) => {
        const id = newId();
        const surplus = db
          .selectFrom('photos')
          .select('id')
          .where((row) => row.and({ ownerId: viewer.id, inUse: false }))
          .orderBy('createdAt', 'desc')
          .offset(UNUSED_KEPT_COUNT - 1);
        await db.deleteFrom('photos').where('id', 'in', surplus).execute();
        await db.insertInto('photos').values({ id, ownerId: viewer.id, large, small, createdAt: now }).execute();
        return { id, url: photoUrl(id) };
      },
    ),
    route(
      {
        method: 'GET',
        url: '/photos/:id',
        summary: 'A photo as JPEG. Image views send no token, so its random id is the key',
        access: 'public',
        params: IdParams,
        query: Type.Object({ size: Type.Optional(OneOf(['small', 'large'])) }),
        reply: Type.Unknown(),
      },
      async ({ db }, { params, query, response }) => {
        const photo = await db
          .selectFrom('photos')
          .select((row) => row.ref(query.size ?? 'large').as('bytes'))
          .where('id', '=', params.id)
          .executeTakeFirst();
        if (!photo) throw notFound();
        response.type('image/jpeg').header('cache-control', 'private, max-age=31536000, immutable');
        return Buffer.from(photo.bytes);
      },
    ),
  ],

  async sweep({ db, now }) {
    await db
      .deleteFrom('photos')
      .where('inUse', '=', false)
      .where('createdAt', '<', new Date(now.getTime() - UNUSED_KEPT_DAYS * DAY_MS))
      .execute();
  },
};
