import type { CalendarDate } from '@jiu-jitsu/domain/calendar';

import type { TextKey } from '@/i18n';
import type { ScreenLink } from '@/navigation/types';

import type { Tag } from './baseApi';
import type { RouteRequest } from './route';

/** Whom or what a write concerns, as Unsent changes shows it. */
export interface WriteSubject {
  /** A person's, an academy's or a class's name. */
  name?: string | null;
  /** The labels of the changed fields, or of what was done. */
  details?: TextKey[];
  date?: CalendarDate;
  /** The screen that shows it. */
  link: ScreenLink;
}

export type SocketFrame = { type: string } & Record<string, unknown>;

interface AnyWrite<Input, Reply> {
  /** Stored on devices together with `Input`, so neither changes after a release. */
  kind: string;
  /** Names the write in Unsent changes. */
  label: TextKey;
  request(input: Input): RouteRequest<Reply>;
  invalidates: readonly Tag[];
  /** The same write as a socket frame, which is tried first. */
  frame?(input: Input): SocketFrame;
  /** What the person typed, shown in Unsent changes so that a refusal loses nothing. */
  typedText?(input: Input): string | undefined;
  /** The form to reopen after a refusal. It gets the write's key as its `draft` parameter. */
  reopen?(input: Input): ScreenLink;
}

type Delivery<Input> =
  /** Queued, and listed in Unsent changes until it is sent. */
  | { about(input: Input): WriteSubject }
  /** Queued, but made by the app rather than the person: never listed or counted, and dropped if refused. */
  | { isHousekeeping: true }
  /** Refused offline instead of queued. */
  | { needsConnection: true };

export type Write<Input, Reply = unknown> = AnyWrite<Input, Reply> & Delivery<NoInfer<Input>>;

export function defineWrite<Reply, Input = void>(write: Write<Input, Reply>): Write<Input, Reply> {
  return write;
}

/** The fields of `after` that differ from `before`. Sending only these leaves another device's changes alone. */
export function changedFields<Values extends object>(before: Partial<NoInfer<Values>>, after: Values): Partial<Values> {
  const isChanged = ([key, value]: [string, unknown]) =>
    JSON.stringify(value) !== JSON.stringify(before[key as keyof Values]);
  return Object.fromEntries(Object.entries(after).filter(isChanged)) as Partial<Values>;
}

/** A record as its form left it, and which of its fields were changed. Without that list, all were. */
export type Edit<Entry> = Entry & { changed?: string[] };

/** `before` is the record that the form opened on, or the refused edit that it was reopened to mend. */
export function editOf<Entry extends object>(before: Edit<NoInfer<Entry>>, after: Entry): Edit<Entry> {
  const changed = [...(before.changed ?? []), ...Object.keys(changedFields(before, after))];
  return { ...after, changed: [...new Set(changed)] };
}

/** What an edit sends, and what it lays over the record meanwhile. */
export function changesIn<Entry extends { id: string }>(edit: Edit<Entry>): Partial<Omit<Entry, 'id' | 'changed'>> {
  const { id, changed, ...fields } = edit;
  const changes = Object.entries(fields).filter(([key]) => changed?.includes(key) ?? true);
  return Object.fromEntries(changes) as Partial<Omit<Entry, 'id' | 'changed'>>;
}
