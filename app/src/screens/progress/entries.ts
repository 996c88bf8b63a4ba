import { dateAt } from '@jiu-jitsu/domain/localTime';
import type { Lifetime } from '@jiu-jitsu/domain/training';
import { useState } from 'react';

import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { overlay, upsertById, type Overlay, type Shown, type Write } from '@/store/outbox/defineWrite';

export function useLifetime(): Lifetime {
  const me = useMe();
  return { birthDate: me.birthDate, today: dateAt(me, useNow()) };
}

/** How adding, editing and deleting show in a list before the server has them. */
export function entryOverlays<Entry extends { id: string }, Item extends Entry = Entry>(
  saves: Write<Entry, unknown>[],
  removal: Write<{ id: string }>,
): Overlay<Shown<Item>[]>[] {
  return [
    ...saves.map((save) =>
      overlay(save, (items: Shown<Item>[], entry, isWaiting) =>
        upsertById(items, { ...entry, isWaiting } as Shown<Item>),
      ),
    ),
    overlay(removal, (items: Shown<Item>[], { id }) => items.filter((item) => item.id !== id)),
  ];
}

export function latestFirst<Item extends { date: string }>(items: Item[]): Item[] {
  return [...items].sort((a, b) => b.date.localeCompare(a.date));
}

/** Keeps the first value found, so that a form stays open while its own write takes its subject off a list. */
export function useFirstFound<Value>(value: Value | undefined): Value | undefined {
  const [first, setFirst] = useState(value);
  if (first === undefined && value !== undefined) setFirst(value);
  return first ?? value;
}
