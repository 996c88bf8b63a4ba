import type { Academy, AcademyChanges, AcademyInput, AcademySummary } from '@jiu-jitsu/domain/schemas/academies';

import { defineRead, dropItems, keepAll } from './defineRead';
import { defineWrite } from './defineWrite';
import { route } from './route';

declare module './baseApi' {
  interface Tags {
    Academies: true;
  }
}

export const academyRead = defineRead({
  request: (id: string) => route('GET /academies/:id', { params: { id } }),
  tags: ['Academies'],
  withoutBlocked: (academy, isBlocked) => ({
    ...academy,
    instructors: academy.instructors.filter(({ id }) => !isBlocked(id)),
    askedInstructors: academy.askedInstructors.filter(({ id }) => !isBlocked(id)),
    nextOwner: isBlocked(academy.nextOwner?.id) ? null : academy.nextOwner,
  }),
});

export const membershipsRead = defineRead({
  request: () => route('GET /me/memberships'),
  tags: ['Academies'],
  withoutBlocked: keepAll,
});

export const followedAcademiesRead = defineRead({
  request: (id: string) => route('GET /users/:id/academies', { params: { id } }),
  tags: ['Academies'],
  withoutBlocked: keepAll,
});

export const followersRead = defineRead({
  request: (id: string) => route('GET /academies/:id/followers', { params: { id } }),
  tags: ['Academies'],
  withoutBlocked: dropItems(({ id }) => id),
});

interface AcademyEdit<Input = AcademyChanges> {
  input: Input;
  /** The academy as it will be, to show until the server has it. */
  preview: Academy;
}

const aboutAcademy = ({ id, name }: AcademySummary) => ({ name, link: { name: 'Academy', params: { id } } }) as const;

const editor = {
  label: 'academy.change',
  invalidates: ['Academies', 'Classes', 'Discovery'],
  about: ({ preview }: AcademyEdit) => aboutAcademy(preview),
  typedText: ({ input }: AcademyEdit) => [input.description, input.visitorNote].filter(Boolean).join('\n'),
} as const;

export const createAcademy = defineWrite<Academy, AcademyEdit<AcademyInput>>({
  ...editor,
  kind: 'academy.create',
  request: ({ input, preview }: AcademyEdit<AcademyInput>) =>
    route('POST /academies', { body: { ...input, id: preview.id } }),
  reopen: () => ({ name: 'NewAcademy' }),
});

export const changeAcademy = defineWrite({
  ...editor,
  kind: 'academy.change',
  request: ({ input, preview: { id } }: AcademyEdit) => route('PATCH /academies/:id', { params: { id }, body: input }),
  reopen: ({ preview }) => ({ name: 'EditAcademy', params: { id: preview.id } }),
});

export const deleteAcademy = defineWrite({
  kind: 'academy.delete',
  label: 'academy.delete',
  request: (id: string) => route('DELETE /academies/:id', { params: { id } }),
  invalidates: editor.invalidates,
  about: (id) => ({ link: { name: 'Academy', params: { id } } }),
});

export const setFollowing = defineWrite({
  kind: 'academy.follow',
  label: 'academy.followChange',
  request: ({ academy: { id }, isFollowing }: { academy: AcademySummary; isFollowing: boolean }) =>
    route(`${isFollowing ? 'PUT' : 'DELETE'} /academies/:id/follow`, { params: { id } }),
  invalidates: ['Academies', 'Discovery'],
  about: ({ academy }) => aboutAcademy(academy),
});

/** As much of an academy as a queued write needs to name it. */
export function summaryOf({ id, name, location, region, regionLabel, photoUrl }: AcademySummary): AcademySummary {
  return { id, name, location, region, regionLabel, photoUrl };
}

/** The athlete's yes or no to one of their ties to an academy. */
export interface TieAnswer {
  academy: AcademySummary;
  isYes: boolean;
}

const onTie = {
  invalidates: ['Academies', 'Members', 'Classes', 'Fees', 'Training', 'Me'],
  about: ({ academy }: { academy: AcademySummary }) => aboutAcademy(academy),
} as const;

export const answerMembership = defineWrite<unknown, TieAnswer>({
  ...onTie,
  kind: 'academy.join',
  label: 'academy.membership',
  request: ({ academy: { id }, isYes }) =>
    route(`${isYes ? 'POST' : 'DELETE'} /academies/:id/join`, { params: { id } }),
});

export const answerTeaching = defineWrite<unknown, TieAnswer>({
  ...onTie,
  kind: 'academy.teach',
  label: 'academy.instructors',
  request: ({ academy: { id }, isYes }) =>
    route(`${isYes ? 'PUT' : 'DELETE'} /academies/:id/teaching`, { params: { id } }),
});

export const offerAcademy = defineWrite({
  kind: 'academy.offer',
  label: 'academy.handover.title',
  request: ({ academy: { id }, memberId }: { academy: AcademySummary; memberId: string }) =>
    route('PUT /academies/:id/handover', { params: { id }, body: { memberId } }),
  invalidates: ['Academies'],
  about: ({ academy }) => aboutAcademy(academy),
});

/** The owner's no withdraws the offer. */
export const answerHandover = defineWrite<unknown, TieAnswer>({
  kind: 'academy.takeOver',
  label: 'academy.handover.title',
  request: ({ academy: { id }, isYes }) =>
    route(isYes ? 'POST /academies/:id/handover/accept' : 'DELETE /academies/:id/handover', { params: { id } }),
  ...onTie,
});
