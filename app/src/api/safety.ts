import type { Page } from '@jiu-jitsu/domain/schemas/common';
import type { BlockedPerson, Report, ReportInput } from '@jiu-jitsu/domain/schemas/safety';

import { defineWrite } from '@/store/outbox/defineWrite';

import { baseApi, BY_CURSOR, TAGS } from './baseApi';

export const BLOCKS_URL = '/blocks';

export const { useBlocksInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    blocks: build.infiniteQuery<Page<BlockedPerson>, void, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => ({ url: BLOCKS_URL, params: { cursor: pageParam || undefined } }),
      providesTags: ['Blocks'],
    }),
  }),
});

const blockUrl = (id: string) => `${BLOCKS_URL}/${encodeURIComponent(id)}`;

export const blockPerson = defineWrite<BlockedPerson>({
  kind: 'block.add',
  label: 'safety.block',
  request: ({ id }) => ({ method: 'PUT', url: blockUrl(id) }),
  invalidates: TAGS,
});

export const unblockPerson = defineWrite<{ id: string }>({
  kind: 'block.remove',
  label: 'safety.unblock',
  request: ({ id }) => ({ method: 'DELETE', url: blockUrl(id) }),
  invalidates: TAGS,
});

export const reportPerson = defineWrite<ReportInput, Report>({
  kind: 'report.create',
  label: 'safety.report',
  request: (data) => ({ method: 'POST', url: '/reports', data }),
  invalidates: [],
  typedText: ({ reason }) => reason,
  reopen: ({ targetId }) => ({ name: 'Report', params: { id: targetId } }),
});

export const deleteAccount = defineWrite<void>({
  kind: 'account.delete',
  label: 'settings.deleteAccount',
  needsConnection: true,
  request: () => ({ method: 'DELETE', url: '/me' }),
  invalidates: [],
});
