import type { Generated } from 'kysely';

import type { Db } from '../db/database';
import { refuseProblems } from '../http/errors';

declare module '../db/database' {
  interface Tables {
    photos: {
      id: string;
      ownerId: string;
      large: Uint8Array;
      small: Uint8Array;
      inUse: Generated<boolean>;
      createdAt: Date;
    };
  }
}

export function photoUrl(id: string): string {
  return `/api/v1/photos/${id}`;
}

/** Keeps an upload from being swept away. One that is not the owner's, or is in use already, is a problem of `field`. */
export async function claimPhoto(tx: Db, ownerId: string, id: string, field: string): Promise<void> {
  const claimed = await tx
    .updateTable('photos')
    .set({ inUse: true })
    .where((row) => row.and({ id, ownerId, inUse: false }))
    .returning('id')
    .executeTakeFirst();
  refuseProblems({ [field]: claimed ? undefined : { code: 'unknown_photo' } });
}

export async function deletePhotos(tx: Db, ids: string[]): Promise<void> {
  if (ids.length > 0) await tx.deleteFrom('photos').where('id', 'in', ids).execute();
}
