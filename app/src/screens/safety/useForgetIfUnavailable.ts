import { useEffect } from 'react';

import { invalidate } from '@/api/baseApi';
import { useStoreDispatch } from '@/store/hooks';

import { forgetPerson } from './forgetPerson';

/** A profile that turns out to be gone, for whatever reason, also leaves the stored cache and the lists behind it. */
export function useForgetIfUnavailable(id: string, isUnavailable: boolean): void {
  const dispatch = useStoreDispatch();
  useEffect(() => {
    if (!isUnavailable) return;
    void forgetPerson(id);
    dispatch(invalidate(['Athletes', 'Discovery', 'Meetups']));
  }, [dispatch, id, isUnavailable]);
}
