import type { OwnProfile, ProfileChanges, ProfileInput } from '@jiu-jitsu/domain/schemas/athletes';

import type { TextKey } from '@/i18n';

import { defineRead, keepAll } from './defineRead';
import { defineWrite } from './defineWrite';
import { route } from './route';

declare module './baseApi' {
  interface Tags {
    Me: true;
    Athletes: true;
  }
}

export const ownProfileRead = defineRead({ request: () => route('GET /me'), tags: ['Me'], withoutBlocked: keepAll });

export const athleteRead = defineRead({
  request: (id: string) => route('GET /users/:id', { params: { id } }),
  tags: ['Athletes'],
  withoutBlocked: (athlete, isBlocked) =>
    isBlocked(athlete.confirmedBy?.coachId) ? { ...athlete, confirmedBy: null } : athlete,
});

export const createProfile = defineWrite({
  kind: 'profile.create',
  label: 'profile.change',
  needsConnection: true,
  request: (body: ProfileInput) => route('PUT /me', { query: { keepExisting: true }, body }),
  invalidates: [],
});

export interface ProfileEdit {
  changes: ProfileChanges;
  /** What the server will derive from the changes, to show until it has. */
  preview?: Partial<OwnProfile>;
}

const FIELD_LABELS: Partial<Record<keyof ProfileChanges, TextKey>> = {
  displayName: 'profile.name',
  photoId: 'photo.change',
  belt: 'profile.belt',
  stripes: 'profile.stripes',
  weightKg: 'profile.weight',
  weightUnit: 'weight.unitLabel',
  alsoKnownAs: 'profile.alsoKnownAs',
  bio: 'profile.bio',
  lessonRate: 'profile.lessonRate',
  acceptsChallenges: 'profile.acceptsChallenges',
  womenTraining: 'profile.womenTraining',
  style: 'profile.style',
  isInstructor: 'profile.teaches',
  region: 'profile.city',
  birthDate: 'profile.birthDate',
  location: 'location.title',
  locationVisibility: 'location.visibility',
  language: 'welcome.language',
};

export const changeProfile = defineWrite({
  kind: 'profile.change',
  label: 'profile.change',
  request: ({ changes }: ProfileEdit) => route('PATCH /me', { body: changes }),
  // Belt, city, position and language each show in most replies.
  invalidates: ['All'],
  about: ({ changes }) => ({
    details: Object.keys(changes).flatMap((field) => FIELD_LABELS[field as keyof ProfileChanges] ?? []),
    link: { name: 'Me' },
  }),
  typedText: ({ changes }) => [changes.displayName, changes.alsoKnownAs, changes.bio].filter(Boolean).join('\n'),
  reopen: () => ({ name: 'EditProfile' }),
});
