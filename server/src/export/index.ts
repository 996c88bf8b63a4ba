import { promisify } from 'node:util';

import { strToU8, zip, type AsyncZippable } from 'fflate';

import { writeCsv } from '../csv';
import { route, type RequestContext } from '../http/route';
import type { Feature } from '../services';
import { OWN_DATA } from './ownData';

const ALSO_AS_CSV = {
  trainingSessions: ['date', 'durationMin', 'type', 'attire', 'notes'],
  fights: ['date', 'opponentName', 'result', 'method', 'event', 'isSelfLogged'],
} satisfies { [Table in keyof typeof OWN_DATA]?: string[] } as Record<string, string[]>;

const cellOf = (value: unknown) => (typeof value === 'boolean' ? String(value) : (value as string | number | null));

async function ownFiles({ db, viewer }: RequestContext): Promise<AsyncZippable> {
  const files: AsyncZippable = {};
  for (const [table, read] of Object.entries(OWN_DATA)) {
    const rows: object[] = await read(db, viewer.id).execute();
    const name = table.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    files[`${name}.json`] = strToU8(JSON.stringify(rows, null, 2));
    const columns = ALSO_AS_CSV[table];
    if (!columns) continue;
    const cells = rows.map((row) => columns.map((column) => cellOf(Reflect.get(row, column))));
    files[`${name}.csv`] = strToU8(writeCsv([columns, ...cells]));
  }

  const photos = await db.selectFrom('photos').select(['id', 'large']).where('ownerId', '=', viewer.id).execute();
  for (const { id, large } of photos) files[`photos/${id}.jpg`] = [large, { level: 0 }];
  return files;
}

export const dataExport: Feature = {
  routes: [
    route(
      {
        method: 'GET',
        url: '/me/export',
        summary: 'A zip of all that you gave, as JSON, with the log and fights also as CSV',
      },
      async (context, { response }) => {
        const bytes = await promisify<AsyncZippable, Uint8Array>(zip)(await ownFiles(context));
        return response
          .status(200)
          .type('application/zip')
          .header('content-disposition', 'attachment; filename="jiu-jitsu-social.zip"')
          .send(bytes);
      },
    ),
  ],
};
