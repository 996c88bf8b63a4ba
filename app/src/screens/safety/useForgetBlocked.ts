import type { BlockedPerson } from '@jiu-jitsu/domain/schemas/safety';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { blockPerson, blocksRead } from '@/api/safety';
import { usePagedRead } from '@/hooks/useRead';
import { useStoreSelector } from '@/store/hooks';

import { forgetPerson } from './forgetPerson';

/** Keeps the blocked list loaded for `useRead`, and blocked people out of the device's copies. */
export function useForgetBlocked(): void {
  usePagedRead(blocksRead);
  // Until a block reaches the server, reads can store its person again, so they are forgotten once more when it has.
  const ids = useStoreSelector(
    ({ outbox }) =>
      outbox
        .filter(({ kind, state }) => kind === blockPerson.kind && state === 'sent')
        .map(({ input }) => (input as BlockedPerson).id),
    shallowEqual,
  );
  useEffect(() => ids.forEach((id) => void forgetPerson(id)), [ids]);
}
