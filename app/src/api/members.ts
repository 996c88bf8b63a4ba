import type { AthleteSummary } from '@jiu-jitsu/domain/schemas/athletes';
import type { ImportOptions, ImportResult, MemberChanges, MemberFields } from '@jiu-jitsu/domain/schemas/members';
import { Platform } from 'react-native';

import { send, type Dispatch } from './client';
import { defineRead, dropItems, keepAll } from './defineRead';
import { defineWrite } from './defineWrite';
import { isUnreachable, NEEDS_CONNECTION, type Answer } from './failure';
import { route } from './route';

declare module './baseApi' {
  interface Tags {
    Members: true;
  }
}

export const rosterRead = defineRead({
  request: ({ id, ...query }: { id: string; status?: 'left'; q?: string }) =>
    route('GET /academies/:id/members', { params: { id }, query }),
  tags: ['Members'],
  withoutBlocked: keepAll,
});

/** Names one record of one academy. */
export interface MemberKey {
  id: string;
  memberId: string;
}

export const memberRead = defineRead({
  request: (params: MemberKey) => route('GET /academies/:id/members/:memberId', { params }),
  tags: ['Members'],
  withoutBlocked: (member, isBlocked) => (isBlocked(member.athleteId) ? { ...member, athleteId: null } : member),
});

export const joinRequestsRead = defineRead({
  request: (id: string) => route('GET /academies/:id/join-requests', { params: { id } }),
  tags: ['Members'],
  withoutBlocked: dropItems(({ athlete }) => athlete.id),
});

export const ownRecordRead = defineRead({
  request: (id: string) => route('GET /academies/:id/my-record', { params: { id } }),
  tags: ['Members'],
  withoutBlocked: keepAll,
});

export const joinCodeRead = defineRead({
  request: ({ id, origin }: { id: string; origin: string }) =>
    route('GET /academies/:id/join-code', { params: { id }, query: { origin } }),
  tags: [],
  withoutBlocked: keepAll,
});

/** A roster's change also shows in the academy's page, its class lists and its fees. */
export const ROSTER_TAGS = ['Members', 'Academies', 'Classes', 'Attendance', 'Fees'] as const;

type Named = MemberKey & { name: string };

const onMember = {
  invalidates: ROSTER_TAGS,
  about: ({ id, memberId, name }: Named) => ({ name, link: { name: 'Member', params: { id, memberId } } }) as const,
};

const typedText = ({ fields: { email, phone, guardian, note } }: Named & { fields: MemberChanges }) =>
  [email, phone, guardian, note].filter(Boolean).join('\n');

export const addMember = defineWrite({
  ...onMember,
  kind: 'member.add',
  label: 'members.add',
  request: ({ id, memberId, fields }: Named & { fields: MemberFields }) =>
    route('POST /academies/:id/members', { params: { id }, body: { ...fields, id: memberId } }),
  typedText,
  reopen: ({ id }) => ({ name: 'NewMember', params: { id } }),
});

export const changeMember = defineWrite({
  ...onMember,
  kind: 'member.change',
  label: 'members.edit',
  request: ({ id, memberId, fields }: Named & { fields: MemberChanges }) =>
    route('PATCH /academies/:id/members/:memberId', { params: { id, memberId }, body: fields }),
  typedText,
  reopen: ({ id, memberId }) => ({ name: 'EditMember', params: { id, memberId } }),
});

export const mergeMembers = defineWrite({
  ...onMember,
  kind: 'member.merge',
  label: 'members.merge',
  request: ({ id, memberId, otherId }: Named & { otherId: string }) =>
    route('POST /academies/:id/members/:memberId/merge', { params: { id, memberId }, body: { otherId } }),
});

interface Applicant {
  id: string;
  athlete: AthleteSummary;
}

const onApplicant = {
  invalidates: ROSTER_TAGS,
  about: ({ id, athlete }: Applicant) =>
    ({ name: athlete.displayName, link: { name: 'Roster', params: { id } } }) as const,
};

/** Links the athlete to the record `memberId`, or else makes them a new one. */
export const admitAthlete = defineWrite({
  ...onApplicant,
  kind: 'member.admit',
  label: 'members.admit',
  request: ({ id, athlete: { id: athleteId }, memberId }: Applicant & { memberId?: string }) =>
    memberId
      ? route('PATCH /academies/:id/members/:memberId', { params: { id, memberId }, body: { athleteId } })
      : route('POST /academies/:id/members', { params: { id }, body: { athleteId } }),
});

export const declineRequest = defineWrite({
  ...onApplicant,
  kind: 'member.decline',
  label: 'members.decline',
  request: ({ id, athlete }: Applicant) =>
    route('DELETE /academies/:id/join-requests/:athleteId', { params: { id, athleteId: athlete.id } }),
});

const IMPORT_TIMEOUT_MS = 120_000;

/** Pasted text as a file. Its byte order mark tells the server that it is UTF-8. */
function asFile(pasted: string): Blob {
  const [text, name, type] = [`\uFEFF${pasted}`, 'pasted.txt', 'text/plain'];
  // React Native sends a part's `string` as its content.
  return Platform.OS === 'web' ? new File([text], name, { type }) : ({ string: text, name, type } as unknown as Blob);
}

/** Needs a connection, since the owner must see the preview first. Importing the same rows again changes nothing. */
export const importRoster =
  (id: string, source: File | string, query: ImportOptions) =>
  async (dispatch: Dispatch): Promise<Answer<ImportResult>> => {
    const body = new FormData();
    body.append('file', typeof source === 'string' ? asFile(source) : source);
    const answer = await send(dispatch, route('POST /academies/:id/members/import', { params: { id }, query, body }), {
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: IMPORT_TIMEOUT_MS,
    });
    return answer.error && isUnreachable(answer.error) ? { error: NEEDS_CONNECTION } : answer;
  };
