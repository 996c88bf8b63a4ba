import Type, { type Static, type TSchema } from 'typebox';

import { BELTS } from '../belts';
import { LANGUAGES } from '../languages';
import { LIMITS, type Range } from '../limits';

/** An id that refers to something. Any text is accepted, so that an unknown one is a plain 404. */
export const Id = Type.String({ minLength: 1, maxLength: 100 });
/** An id that a create brings along, so that the record can be edited offline. */
export const NewId = Type.String({ pattern: '^[A-Za-z0-9_-]{1,64}$' });
export const IdParams = Type.Object({ id: Id });

export const Instant = Type.String({ format: 'date-time' });
export const CalendarDate = Type.String({ format: 'date' });

export const UtcOffsets = Type.Array(Type.Object({ from: Instant, minutes: Type.Number() }), {
  description: 'How far the place’s clocks are ahead of UTC from each instant on, for about two years.',
});
export type UtcOffsets = Static<typeof UtcOffsets>;

export const OneOf = <const Values extends readonly string[]>(values: Values) =>
  Type.Unsafe<Values[number]>({ type: 'string', enum: [...values] });

export const Nullable = <Schema extends TSchema>(schema: Schema) => {
  const { type, enum: values } = schema as { type?: string; enum?: unknown[] };
  // A type list serialises without the trial validation that `anyOf` needs.
  return Type.Unsafe<Static<Schema> | null>({
    ...schema,
    type: [type, 'null'],
    ...(values && { enum: [...values, null] }),
  });
};

/** Text whose length is counted as a reader would: an emoji is one character. */
export const Text = (range: Range) => Type.String({ 'x-characters': range });
export const Whole = ({ min, max }: Range) => Type.Integer({ minimum: min, maximum: max });
export const Decimal = ({ min, max }: Range) => Type.Number({ minimum: min, maximum: max, 'x-decimals': 2 });

export const Belt = OneOf(BELTS);
export const Language = OneOf(LANGUAGES);
export const Money = Decimal(LIMITS.price);
export const Currency = Type.String({ pattern: '^[A-Za-z]{3}$', description: 'An ISO 4217 code.' });
export const Latitude = Type.Number({ minimum: -90, maximum: 90 });
export const Longitude = Type.Number({ minimum: -180, maximum: 180 });
export const Point = Type.Object({ lat: Latitude, lng: Longitude });

export const Cursor = Type.Optional(Type.String({ maxLength: 2000 }));
export const CursorQuery = Type.Object({ cursor: Cursor });
export const Page = <Item extends TSchema>(item: Item) =>
  Type.Object({ items: Type.Array(item), nextCursor: Nullable(Type.String()) });
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const ErrorReply = Type.Object({
  error: Type.Object({
    code: Type.String(),
    message: Type.String(),
    fields: Type.Optional(
      Type.Record(Type.String(), Type.Object({ code: Type.String(), limit: Type.Optional(Type.Number()) })),
    ),
    reasons: Type.Optional(Type.Array(Type.Object({ code: Type.String() }, { additionalProperties: true }))),
    values: Type.Optional(
      Type.Record(Type.String(), Type.Unsafe<string | number>({}), {
        description: 'The figures that the message names, for clients that word it themselves.',
      }),
    ),
  }),
});
export type ErrorDetail = Static<typeof ErrorReply>['error'];
