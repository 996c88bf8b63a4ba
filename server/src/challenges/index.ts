import { eligibility } from '@jiu-jitsu/domain/challengeRule';
import { IdParams } from '@jiu-jitsu/domain/schemas/common';
import { Challenge, ChallengeInput, Eligibility, ResultInput } from '@jiu-jitsu/domain/schemas/meetups';
import { tidyLine } from '@jiu-jitsu/domain/text';

import { requireVisibleAthlete } from '../athletes/lookup';
import { route } from '../http/route';
import { publishUpdate } from '../meetups/announce';
import { kindRoutes, readMeetup } from '../meetups/kindRoutes';
import { meetupsOf } from '../meetups/lookup';
import { sendMeetup } from '../meetups/send';
import { statusAtSql } from '../meetups/status';
import type { Context, Feature } from '../services';
import { submitResult } from './result';

/** A new belt can open or close a pending challenge, which both parties' screens then show. */
async function refreshPendingChallenges(context: Context, athleteId: string): Promise<void> {
  const pending = await meetupsOf(context.db, athleteId)
    .selectAll('meetups')
    .where('meetups.kind', '=', 'challenge')
    .where(statusAtSql(context.now), '=', 'pending')
    .execute();
  for (const challenge of pending) await publishUpdate(context, challenge);
}

export const challenges: Feature = {
  routes: [
    route(
      {
        method: 'GET',
        url: '/users/:id/eligibility',
        summary: 'Whether you may challenge this athlete, and why not',
        params: IdParams,
        reply: Eligibility,
      },
      async (context, { params }) =>
        eligibility(context.viewer, await requireVisibleAthlete(context, params.id), context.now),
    ),
    route(
      {
        method: 'POST',
        url: '/challenges',
        summary: 'Send a challenge',
        body: ChallengeInput,
        reply: Challenge,
        status: 201,
      },
      async (context, { body }) => {
        const id = await sendMeetup(context, body.opponentId, body, {
          kind: 'challenge',
          durationMin: body.rules.timeLimitMin,
          attire: body.rules.attire,
          format: body.rules.format,
          prize: tidyLine(body.prize ?? '') || null,
        });
        return readMeetup(context, 'challenge', id);
      },
    ),
    ...kindRoutes('challenge'),
    route(
      {
        method: 'PUT',
        url: '/challenges/:id/result',
        summary: 'Give or amend your result',
        params: IdParams,
        body: ResultInput,
        reply: Challenge,
      },
      async (context, { params, body }) => {
        await submitResult(context, params.id, body);
        return readMeetup(context, 'challenge', params.id);
      },
    ),
  ],

  async onAthleteSaved(context, athlete, before) {
    if (before && before.belt !== athlete.belt) await refreshPendingChallenges(context, athlete.id);
  },
};
