import type { BlockedPerson } from '@jiu-jitsu/domain/schemas/safety';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { blockPerson } from '@/api/safety';
import { useStoreSelector } from '@/store/hooks';

import { forgetPerson } from './forgetPerson';

/** Until a block reaches the server, reads can store its person again. So they are forgotten once more when it has. */
export function useForgetBlocked(): void {
  const ids = useStoreSelector(
    ({ outbox }) =>
      outbox
        .filter(({ kind, state }) => kind === blockPerson.kind && state === 'sent')
        .map(({ input }) => (input as BlockedPerson).id),
    shallowEqual,
  );
  useEffect(() => ids.forEach((id) => void forgetPerson(id)), [ids]);
}
