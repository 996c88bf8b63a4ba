import { changesIn, type Edit, type Write } from '@/api/defineWrite';
import { REPLIES_SHAPE } from '@/generated/routes';

import type { QueuedWrite } from './slice';

export interface Overlay<Data> {
  kind: string;
  apply(data: Data, queued: QueuedWrite): Data;
}

/**
 * How a queued write shows in data that was read without it. A refused write is undone by no longer
 * being applied. `apply` must be harmless on data that already has the write: add by id, never count up.
 */
export function overlay<Data, Input>(
  write: Write<Input>,
  apply: (data: Data, input: Input, isWaiting: boolean) => Data,
): Overlay<Data> {
  return { kind: write.kind, apply: (data, { input, state }) => apply(data, input as Input, state === 'waiting') };
}

/** A write left by a release with other replies is sent and listed like any other, but screens could not show it. */
export function applyOverlays<Data>(
  data: Data,
  outbox: readonly QueuedWrite[],
  overlays: readonly Overlay<Data>[],
): Data {
  return outbox
    .filter(({ state, inputShape }) => state !== 'refused' && inputShape === REPLIES_SHAPE)
    .reduce((shown, queued) => overlays.find(({ kind }) => kind === queued.kind)?.apply(shown, queued) ?? shown, data);
}

/** A record as a list shows it: `isWaiting` while a write to it has not reached the server. */
export type Shown<Item> = Item & { isWaiting?: boolean };

/** Replaces the item with the same id, or else adds it at the top. */
export function upsertById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id) ? patchById(items, item.id, item) : [item, ...items];
}

export function patchById<Item extends { id: string }>(items: Item[], id: string, changes: Partial<Item>): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}

export const withoutId = <Item extends { id: string }>(items: Item[], id: string) =>
  items.filter((item) => item.id !== id);

interface RecordWrites<Entry> {
  add: Write<Entry>;
  edit: Write<Edit<Entry>>;
  remove: Write<Entry>;
}

/** How adding, editing and removing a record show in a list of them. */
export function recordOverlays<Entry extends { id: string }, Item extends Entry = Entry>({
  add,
  edit,
  remove,
}: RecordWrites<Entry>): Overlay<Shown<Item>[]>[] {
  type Items = Shown<Item>[];
  return [
    overlay(add, (items: Items, entry, isWaiting) => upsertById(items, { ...entry, isWaiting } as Shown<Item>)),
    overlay(edit, (items: Items, entry, isWaiting) =>
      patchById(items, entry.id, { ...changesIn(entry), isWaiting } as Partial<Shown<Item>>),
    ),
    overlay(remove, (items: Items, { id }) => withoutId(items, id)),
  ];
}
