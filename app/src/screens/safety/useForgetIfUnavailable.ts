import { useEffect } from 'react';

import { athletesApi } from '@/api/athletes';
import { baseApi } from '@/api/baseApi';
import { asFailure } from '@/api/failure';
import { useStoreDispatch } from '@/store/hooks';

import { forgetPerson } from './forgetPerson';

/** A profile that turns out to be gone, for whatever reason, also leaves the stored cache and the lists behind it. */
export function useForgetIfUnavailable(id: string): void {
  const dispatch = useStoreDispatch();
  const isUnavailable = asFailure(athletesApi.endpoints.athlete.useQueryState(id).error)?.status === 404;
  useEffect(() => {
    if (!isUnavailable) return;
    void forgetPerson(id);
    dispatch(baseApi.util.invalidateTags(['Athletes', 'Discovery', 'Meetups']));
  }, [dispatch, id, isUnavailable]);
}
