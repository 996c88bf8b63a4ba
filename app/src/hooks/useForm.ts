import { hasProblems, type Problem, type Problems } from '@jiu-jitsu/domain/problems';
import { useState } from 'react';

import { changedFields } from '@/api/defineWrite';
import type { Failure } from '@/api/failure';

import { useDraft } from './useDraft';

export interface FieldBinding<Value> {
  value: Value;
  onChange(value: Value): void;
  problem?: Problem;
}

export type Form<Values extends object> = ReturnType<typeof useForm<Values>>;

interface FormOptions<Values> {
  /** Values to open with, which count as changed: those of a refused write that is being mended. */
  typed?: Partial<Values>;
  /** Keeps the values on the device under this name, through a reload. */
  draftName?: string;
}

/** A form's values and problems. Name the values as the API does, and a refusal finds its field by itself. */
export function useForm<Values extends object>(
  initial: Values | (() => Values),
  { typed, draftName }: FormOptions<NoInfer<Values>> = {},
) {
  type Name = keyof Values & string;
  const [first] = useState(initial);
  const [start] = useState<Values>({ ...first, ...typed });
  const [values, setValues, forgetDraft] = useDraft(draftName, start);
  const [problems, setProblems] = useState<Problems>({});
  const [failure, setFailure] = useState<Failure | null>(null);

  function set(changes: Partial<Values>): void {
    setValues((current) => ({ ...current, ...changes }));
    setProblems((current) => Object.fromEntries(Object.entries(current).filter(([name]) => !(name in changes))));
    setFailure(null);
  }

  return {
    values,
    set,
    forgetDraft,
    problems: problems as Problems<Name>,
    isDirty: JSON.stringify(values) !== JSON.stringify(start),
    /** What to say beside the submit button, since the field at fault may be off screen. */
    failure: failure ?? (hasProblems(problems) ? { status: 422, code: 'invalid_input' } : null),

    /** What the person changed, as the API takes it. An edit sends no more, or it could undo another device's. */
    changes: <Input extends object>(toInput: (values: Values) => Input) =>
      changedFields(toInput(first), toInput(values)),

    field: <Key extends Name>(name: Key): FieldBinding<Values[Key]> => ({
      value: values[name],
      onChange: (value) => set({ [name]: value } as unknown as Partial<Values>),
      problem: problems[name],
    }),

    /** Shows the problems beside their fields, and gives true if there are none. */
    check(found: Problems<Name>): boolean {
      setProblems(found);
      setFailure(null);
      return !hasProblems(found);
    },

    refuse(refusal: Failure): void {
      const fields = Object.entries(refusal.fields ?? {}).filter(([name]) => name in values);
      setProblems(Object.fromEntries(fields));
      setFailure(fields.length > 0 ? null : refusal);
    },
  };
}
