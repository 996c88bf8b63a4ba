import type { Tag } from '@/api/baseApi';
import type { TextKey } from '@/i18n';
import type { ScreenLink } from '@/navigation/types';

import type { QueuedWrite, WriteRequest } from './slice';

export interface Write<Input, Reply = void> {
  /** Stored on devices together with `Input`, so neither changes after a release. */
  kind: string;
  /** Names the write in the list of unsent changes. */
  label: TextKey;
  request(input: Input): WriteRequest;
  invalidates: readonly Tag[];
  /** Refused offline instead of queued. */
  needsConnection?: true;
  /** What the person typed, shown if the write is refused after its form has closed. */
  typedText?(input: Input): string | undefined;
  /** The form to reopen after such a refusal. It gets the write's key as its `draft` parameter. */
  reopen?(input: Input): ScreenLink;
  /** Never set: it only carries the reply's type. */
  readonly reply?: Reply;
}

export function defineWrite<Input, Reply = void>(write: Write<Input, Reply>): Write<Input, Reply> {
  return write;
}

export interface Overlay<Data> {
  kind: string;
  apply(data: Data, queued: QueuedWrite): Data;
}

/**
 * How a queued write shows in data that was read without it. A refused write is undone by no longer
 * being applied. `apply` must be harmless on data that already has the write: add by id, never count up.
 */
export function overlay<Data, Input>(
  write: Write<Input, unknown>,
  apply: (data: Data, input: Input, isWaiting: boolean) => Data,
): Overlay<Data> {
  return { kind: write.kind, apply: (data, { input, state }) => apply(data, input as Input, state === 'waiting') };
}

export function applyOverlays<Data>(
  data: Data,
  outbox: readonly QueuedWrite[],
  overlays: readonly Overlay<Data>[],
): Data {
  return outbox
    .filter(({ state }) => state !== 'refused')
    .reduce((shown, queued) => overlays.find(({ kind }) => kind === queued.kind)?.apply(shown, queued) ?? shown, data);
}

/** A record as a list shows it: `isWaiting` while a write to it has not reached the server. */
export type Shown<Item> = Item & { isWaiting?: boolean };

/** Replaces the item with the same id, or else adds it at the top. */
export function upsertById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((each) => (each.id === item.id ? { ...each, ...item } : each))
    : [item, ...items];
}
