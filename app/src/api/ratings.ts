import type { AthleteSummary } from '@jiu-jitsu/domain/schemas/athletes';
import type { RatingInput } from '@jiu-jitsu/domain/schemas/ratings';

import { defineRead, dropItems, keepAll } from './defineRead';
import { defineWrite } from './defineWrite';
import { route } from './route';

declare module './baseApi' {
  interface Tags {
    Ratings: true;
  }
}

export const skillsRead = defineRead({
  request: (id: string) => route('GET /users/:id/skills', { params: { id } }),
  tags: ['Ratings', 'Athletes'],
  withoutBlocked: keepAll,
});

export const openRatingsRead = defineRead({
  request: () => route('GET /ratings/open'),
  tags: ['Ratings', 'Meetups'],
  withoutBlocked: dropItems(({ partner }) => partner.id),
});

export const ratePartner = defineWrite({
  kind: 'rating.give',
  label: 'rating.title',
  request: ({ partner, ...body }: RatingInput & { partner: AthleteSummary }) => route('POST /ratings', { body }),
  invalidates: ['Ratings', 'Athletes'],
  about: ({ partner: { id, displayName } }) => ({ name: displayName, link: { name: 'Athlete', params: { id } } }),
});
