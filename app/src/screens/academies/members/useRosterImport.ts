import type { ImportOptions, ImportResult } from '@jiu-jitsu/domain/schemas/members';
import { useRef, useState } from 'react';

import { invalidate } from '@/api/baseApi';
import type { Failure } from '@/api/failure';
import { importRoster, ROSTER_TAGS } from '@/api/members';
import { useStoreDispatch } from '@/store/hooks';

interface ImportState {
  /** A file, or the text that was pasted. */
  source?: File | string;
  options: ImportOptions;
  result?: ImportResult;
  failure?: Failure;
  isBusy?: boolean;
  isStored?: boolean;
}

/** Previews a roster again after each choice that the owner makes, and stores it when they say so. */
export function useRosterImport(academyId: string) {
  const dispatch = useStoreDispatch();
  const [state, setState] = useState<ImportState>({ options: {} });
  const latest = useRef(0);

  async function upload(source: File | string, options: ImportOptions, preview: boolean): Promise<void> {
    const turn = ++latest.current;
    setState(({ result }) => ({ source, options, result, isBusy: true }));
    const { data, error } = await dispatch(importRoster(academyId, source, { ...options, preview }));
    if (data && !preview) dispatch(invalidate(ROSTER_TAGS));
    if (turn !== latest.current) return;
    // With no heading to go by, the preview starts from the first column, for the owner to put right.
    if (error?.code === 'no_name_column' && options.columns === undefined) {
      return upload(source, { ...options, columns: 'name', hasHeadings: false }, true);
    }
    setState(({ result }) => ({ source, options, result: data ?? result, failure: error, isStored: data && !preview }));
  }

  function reset(): void {
    latest.current++;
    setState({ options: {} });
  }

  const { source = '', options } = state;
  return {
    ...state,
    reset,
    start: (chosen: File | string) => upload(chosen, {}, true),
    choose: (changes: ImportOptions) => upload(source, { ...options, ...changes }, true),
    store: () => upload(source, options, false),
  };
}

export type RosterImport = ReturnType<typeof useRosterImport>;
