import type { BlockedPerson, ReportInput } from '@jiu-jitsu/domain/schemas/safety';

import { defineRead, keepAll } from './defineRead';
import { defineWrite } from './defineWrite';
import { route } from './route';

declare module './baseApi' {
  interface Tags {
    Blocks: true;
  }
}

export const blocksRead = defineRead({
  request: () => route('GET /blocks'),
  tags: ['Blocks'],
  withoutBlocked: keepAll,
});

const aboutPerson = (id: string, name?: string | null) =>
  ({ name, link: { name: 'Athlete', params: { id } } }) as const;

export const blockPerson = defineWrite({
  kind: 'block.add',
  label: 'safety.block',
  request: ({ id }: BlockedPerson) => route('PUT /blocks/:userId', { params: { userId: id } }),
  invalidates: ['All'],
  about: ({ id, displayName }) => aboutPerson(id, displayName),
});

export const unblockPerson = defineWrite({
  kind: 'block.remove',
  label: 'safety.unblock',
  request: ({ id }: Pick<BlockedPerson, 'id' | 'displayName'>) =>
    route('DELETE /blocks/:userId', { params: { userId: id } }),
  invalidates: ['All'],
  about: ({ id, displayName }) => aboutPerson(id, displayName),
});

export const reportPerson = defineWrite({
  kind: 'report.create',
  label: 'safety.report',
  request: ({ targetName, ...body }: ReportInput & { targetName?: string }) => route('POST /reports', { body }),
  invalidates: [],
  about: ({ targetId, targetName }) => aboutPerson(targetId, targetName),
  typedText: ({ reason }) => reason,
  reopen: ({ targetId }) => ({ name: 'Report', params: { id: targetId } }),
});

export const deleteAccount = defineWrite({
  kind: 'account.delete',
  label: 'settings.deleteAccount',
  needsConnection: true,
  request: () => route('DELETE /me'),
  invalidates: [],
});

export const ownDataRequest = () => route('GET /me/export');
