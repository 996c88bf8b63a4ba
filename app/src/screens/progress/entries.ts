import { dateAt } from '@jiu-jitsu/domain/localTime';
import type { Lifetime } from '@jiu-jitsu/domain/training';
import { useState } from 'react';

import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';

export function useLifetime(): Lifetime {
  const me = useMe();
  return { birthDate: me.birthDate, today: dateAt(me, useNow()) };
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
