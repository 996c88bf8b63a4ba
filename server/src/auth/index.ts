import { normalizeIP } from '@fastify/rate-limit';
import { CodeAnswer, CodeRequest, SignedIn } from '@jiu-jitsu/domain/schemas/auth';
import { normalizeEmail } from '@jiu-jitsu/domain/signIn';
import type { FastifyRequest } from 'fastify';

import { findAthlete } from '../athletes/lookup';
import { ownProfile } from '../profiles/present';
import { newId } from '../db/ids';
import { inTransaction } from '../db/transaction';
import { ApiError, invalidInput } from '../http/errors';
import { dropOldReplies } from '../http/idempotency';
import { route, type RequestContext } from '../http/route';
import type { Feature } from '../services';
import { dropOldCodes, redeem, sendCode, type Asker } from './codes';
import { dropIdleSessions, endSession, startSession } from './sessions';

function askerOf(request: FastifyRequest, typedEmail: string): Asker {
  const email = normalizeEmail(typedEmail);
  if (!email) throw invalidInput({ email: { code: 'invalid_email' } });
  // One home or gym holds a whole IPv6 /64, which counts as one address.
  return { email, address: normalizeIP(request.ip) };
}

async function signIn(context: RequestContext<null>, asker: Asker, typed: string): Promise<SignedIn | ApiError> {
  const { email } = asker;
  const language = await redeem(context, asker, typed);
  if (language instanceof ApiError) return language;

  const account = await context.db
    .insertInto('accounts')
    .values({ id: newId(), email, language, createdAt: context.now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const athlete = await findAthlete(context.db, account.id);
  if (athlete?.suspended) return new ApiError(403, 'account_suspended', 'This account is suspended.');

  return {
    token: await startSession(context, account.id),
    accountId: account.id,
    user: athlete ? await ownProfile(context, athlete) : null,
  };
}

export const auth: Feature = {
  routes: [
    route(
      {
        method: 'POST',
        url: '/auth/code',
        summary: 'Mail a sign-in code and link',
        access: 'public',
        body: CodeRequest,
      },
      (context, { body, request }) =>
        sendCode(context, {
          ...askerOf(request, body.email),
          language: body.language ?? context.language,
          next: body.next,
        }),
    ),
    route(
      {
        method: 'POST',
        url: '/auth/verify',
        summary: 'Trade a code or a mailed link for a token',
        access: 'public',
        body: CodeAnswer,
        reply: SignedIn,
      },
      async (context, { body, request }) => {
        const asker = askerOf(request, body.email);
        const outcome = await inTransaction(context.db, (db) => signIn({ ...context, db }, asker, body.code));
        if (outcome instanceof ApiError) throw outcome;
        return outcome;
      },
    ),
    route({ method: 'POST', url: '/auth/sign-out', summary: 'End this token', access: 'account' }, async (context) => {
      await endSession(context, context.viewer.tokenHash);
      for (const feature of context.services.features) await feature.onSessionsEnded?.(context, context.viewer.id);
    }),
  ],

  async sweep(context) {
    await dropOldCodes(context);
    await dropIdleSessions(context);
    await dropOldReplies(context);
  },
};
