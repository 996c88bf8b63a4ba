import {
  OwnProfile,
  ProfileChanges,
  ProfileInput,
  ProfileQuery,
  PublicProfile,
} from '@jiu-jitsu/domain/schemas/athletes';
import { IdParams } from '@jiu-jitsu/domain/schemas/common';

import { findAthlete, lockAthletes, lockViewer, requireVisibleAthlete } from '../athletes/lookup';
import { asInput, saveProfile } from '../athletes/save';
import { notFound } from '../http/errors';
import { route } from '../http/route';
import { publish } from '../realtime/publish';
import type { Feature } from '../services';
import { ownProfile, publicProfile } from './present';

export const profiles: Feature = {
  routes: [
    route({ method: 'GET', url: '/me', summary: 'Your own profile', reply: OwnProfile }, async (context) => {
      const athlete = await findAthlete(context.db, context.viewer.id);
      if (!athlete) throw notFound();
      return ownProfile(context, athlete);
    }),
    route(
      {
        method: 'PUT',
        url: '/me',
        summary: 'Create your profile',
        access: 'account',
        query: ProfileQuery,
        body: ProfileInput,
        reply: OwnProfile,
      },
      async (context, { query, body }) => {
        const [before = null] = await lockAthletes(context.db, [context.viewer.id]);
        if (before && query.keepExisting) return ownProfile(context, before);
        const input = { ...(before && asInput(before)), ...body };
        return ownProfile(context, await saveProfile(context, context.viewer.id, input, before));
      },
    ),
    route(
      { method: 'PATCH', url: '/me', summary: 'Change your profile', body: ProfileChanges, reply: OwnProfile },
      async (context, { body }) => {
        const before = await lockViewer(context);
        return ownProfile(context, await saveProfile(context, before.id, { ...asInput(before), ...body }, before));
      },
    ),
    route(
      {
        method: 'GET',
        url: '/users/:id',
        summary: 'An athlete’s public profile',
        params: IdParams,
        reply: PublicProfile,
      },
      async (context, { params }) => publicProfile(context, await requireVisibleAthlete(context, params.id)),
    ),
  ],

  async onAthleteSaved(context, athlete, before) {
    // The athlete's other devices then show the change.
    if (before) await publish(context, [athlete.id], { type: 'profile:update' });
  },
};
