import { useEffect, useMemo, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { Write } from '@/api/defineWrite';
import { showFailure, showToast } from '@/components/Toasts';
import { i18n } from '@/i18n';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import type { Outcome } from '@/store/outbox/flush';
import { applyOverlays, type Overlay } from '@/store/outbox/overlays';
import { discardWrites } from '@/store/outbox/settle';
import { submitWrite } from '@/store/outbox/submit';

/** `draftKey` is the screen's `draft` parameter: the refused write that this form was reopened to mend. */
export function useWrite<Input, Reply>(write: Write<Input, Reply>, draftKey?: string) {
  const dispatch = useStoreDispatch();
  const [underWay, setUnderWay] = useState(0);
  const draft = useStoreSelector(({ outbox }) =>
    outbox.find(({ key, kind }) => key === draftKey && kind === write.kind),
  );
  const last = useRef<{ json: string; outcome: Promise<Outcome<Reply>> } | null>(null);

  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  async function perform(input: Input, showsRefusal?: () => boolean): Promise<Outcome<Reply>> {
    setUnderWay((count) => count + 1);
    const outcome = await dispatch(submitWrite(write, input, showsRefusal));
    last.current = null;
    setUnderWay((count) => count - 1);
    if (draft && outcome.state !== 'refused') await dispatch(discardWrites([draft]));
    return outcome;
  }

  /** A double tap makes one write. */
  function performOnce(input: Input, showsRefusal?: () => boolean): Promise<Outcome<Reply>> {
    const json = JSON.stringify([input]);
    if (last.current?.json !== json) last.current = { json, outcome: perform(input, showsRefusal) };
    return last.current.outcome;
  }

  /** For forms, which show a refusal beside their fields. If the form has closed by then, it is shown elsewhere. */
  async function submit(input: Input): Promise<Outcome<Reply>> {
    const outcome = await performOnce(input, () => isMounted.current);
    if (outcome.state === 'refused' && !isMounted.current) showFailure(outcome.failure);
    return outcome;
  }

  /** For buttons: tells of a refusal or a wait in a toast, and gives false if refused. */
  async function run(input: Input): Promise<boolean> {
    const outcome = await performOnce(input);
    if (outcome.state === 'refused') showFailure(outcome.failure);
    if (outcome.state === 'waiting') showToast({ text: i18n.t('outbox.queued') });
    return outcome.state !== 'refused';
  }

  return { submit, run, isBusy: underWay > 0, draft: draft?.input as Input | undefined };
}

/** `data` with the queued writes laid over it. Keep `overlays` stable, in a constant or a memo. */
export function useWithQueuedWrites<Data>(data: Data, overlays: readonly Overlay<NonNullable<Data>>[]): Data {
  const outbox = useStoreSelector(
    (state) => state.outbox.filter((write) => overlays.some(({ kind }) => kind === write.kind)),
    shallowEqual,
  );
  return useMemo(
    () => (data === undefined || data === null ? data : applyOverlays(data, outbox, overlays)),
    [data, outbox, overlays],
  );
}
