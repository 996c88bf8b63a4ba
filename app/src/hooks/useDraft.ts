import { useState, type SetStateAction } from 'react';

import { useStoreSelector } from '@/store/hooks';
import { readDraft, removeDraft, storeDraft } from '@/utils/drafts';

/**
 * State that is kept on the device under `name`, for this account, until it is back at `empty`, is forgotten, or
 * the person signs out. Another name is another draft. With no name it is plain state.
 */
export function useDraft<Value>(name: string | undefined, empty: Value) {
  const accountId = useStoreSelector(({ session }) => session.accountId);
  const key = name && `${accountId ?? ''}:${name}`;
  const read = () => (key ? readDraft<Value>(key) : undefined) ?? empty;
  const [state, setState] = useState(() => ({ key, value: read() }));
  if (state.key !== key) setState({ key, value: read() });

  function set(change: SetStateAction<Value>): void {
    const apply = (value: Value) => (change instanceof Function ? change(value) : change);
    if (!key) return setState(({ value }) => ({ key, value: apply(value) }));
    const value = apply(read());
    if (JSON.stringify(value) === JSON.stringify(empty)) removeDraft(key);
    else storeDraft(key, value);
    setState((current) => (current.key === key ? { key, value } : current));
  }

  const forget = () => void (key && removeDraft(key));
  return [state.value, set, forget] as const;
}
