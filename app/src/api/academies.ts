import type { Academy, AcademyInput, AcademySummary } from '@jiu-jitsu/domain/schemas/academies';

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
  }),
});

export const ownedAcademiesRead = defineRead({
  request: () => route('GET /me/academies'),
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

interface AcademyEdit {
  input: AcademyInput;
  /** The academy as it will be, to show until the server has it. */
  preview: Academy;
}

const aboutAcademy = ({ id, name }: AcademySummary) => ({ name, link: { name: 'Academy', params: { id } } }) as const;

const editor = {
  label: 'academy.change',
  invalidates: ['Academies', 'Classes', 'Discovery'],
  about: ({ preview }: AcademyEdit) => aboutAcademy(preview),
  typedText: ({ input }: AcademyEdit) => input.description,
} as const;

export const createAcademy = defineWrite({
  ...editor,
  kind: 'academy.create',
  request: ({ input, preview }: AcademyEdit) => route('POST /academies', { body: { ...input, id: preview.id } }),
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
