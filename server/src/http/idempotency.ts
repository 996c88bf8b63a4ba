import { createHash } from 'node:crypto';

import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { sql } from 'kysely';

import { idsInJson } from '../db/ids';
import type { Context } from '../services';
import { ApiError, notFound } from './errors';

declare module '../db/database' {
  interface Tables {
    storedReplies: {
      accountId: string;
      key: string;
      fingerprint: string;
      reply: string | null;
      /** The server-made ids in the reply. */
      mentions: string[] | null;
      createdAt: Date;
    };
  }
}

const KEPT_DAYS = 60;

const lenientSchemas = new WeakMap<object, Record<string, unknown>>();

/** A reply that an earlier release stored can lack fields that today's schema requires. It is still filtered by it. */
function serializeStored(response: FastifyReply, schema: object | undefined, json: string): string | undefined {
  const reply: unknown = JSON.parse(json);
  if (!schema) return undefined;
  const withoutRequired = (key: string, value: unknown) =>
    key === 'required' && Array.isArray(value) ? undefined : value;
  const lenient =
    lenientSchemas.get(schema) ?? (JSON.parse(JSON.stringify(schema, withoutRequired)) as Record<string, unknown>);
  lenientSchemas.set(schema, lenient);
  return response.type('application/json').serializeInput(reply as Record<string, unknown>, lenient) as string;
}

/** Runs `write`, unless this account has used the request's key before: then it gives that first reply. */
export async function writeOnce(
  { db, now }: Context,
  accountId: string,
  { request, response }: { request: FastifyRequest; response: FastifyReply },
  replySchema: object | undefined,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string') return write();

  const fingerprint = createHash('sha256')
    .update(JSON.stringify([request.method, request.url, request.body]))
    .digest('base64');
  // A repeat that is under way waits here for the first to commit or roll back.
  const claimed = await db
    .insertInto('storedReplies')
    .values({ accountId, key, fingerprint, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();

  if (claimed) {
    const reply = await write();
    const json = JSON.stringify(reply ?? null);
    await db
      .updateTable('storedReplies')
      .set({ reply: json, mentions: idsInJson(json) })
      .where((row) => row.and({ accountId, key }))
      .execute();
    return reply;
  }

  const first = await db
    .selectFrom('storedReplies')
    .selectAll()
    .where((row) => row.and({ accountId, key }))
    .executeTakeFirstOrThrow();
  if (first.fingerprint !== fingerprint) {
    throw new ApiError(422, 'idempotency_key_reused', 'This Idempotency-Key was used for a different request.');
  }
  if (first.reply === null) throw notFound();
  return serializeStored(response, replySchema, first.reply);
}

/** Erases the stored replies that name `id`. Their keys stay used, so a repeat still changes nothing. */
export async function eraseRepliesAbout({ db }: Context, id: string): Promise<void> {
  await db
    .updateTable('storedReplies')
    .set({ reply: null, mentions: null })
    .where('mentions', '@>', sql<string[]>`array[${id}::text]`)
    .execute();
}

export async function dropOldReplies({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('storedReplies')
    .where('createdAt', '<', new Date(now.getTime() - KEPT_DAYS * DAY_MS))
    .execute();
}
