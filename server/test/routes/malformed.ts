import { LIMITS } from '@jiu-jitsu/domain/limits';

/** Written into JSON as it stands, for what JavaScript cannot hold. */
const raw = (text) => ({ rawJson: text });

const TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '%',
  '\\',
  "'",
  '\u200b',
  '\u0301',
  '__proto__',
  '🥋'.repeat(60),
  'x'.repeat(3000),
];
const NUMBERS = [-1, 0, 0.5, 1e-320, 32_768, 2 ** 31, 2 ** 53, 1e19, -1e308, raw('1e999'), 'NaN', 'Infinity'];
const DATES = ['0000-01-01', '0001-01-01', '0099-12-31', '1900-01-01', '2027-02-30', '9999-12-31', '+275760-09-13'];
const WRONG_TYPES = [null, true, 7, 'text', [], {}, [[]], [null]];
// The edges of what is allowed get past the schema, so they reach the logic.
const INSTANTS = DATES.flatMap((date) => [`${date}T00:00:00+14:00`, `${date}T23:59:59.9999999-14:00`]);

const typeOf = (schema) => [schema.type].flat()[0];
const itemsOf = (schema) => schema.prefixItems ?? schema.items;

function oddValues(schema) {
  if (schema.enum) return [...schema.enum, 'constructor', '\0'];
  if (schema.format === 'date') return DATES;
  if (schema.format === 'date-time') return INSTANTS;
  if (typeOf(schema) === 'string') return TEXTS;
  if (['number', 'integer'].includes(typeOf(schema))) {
    return [...NUMBERS, schema.minimum ?? -(2 ** 31) - 1, schema.maximum ?? 2 ** 63];
  }
  return [];
}

/** A value that fits `schema`, for the fields that an example leaves out. */
function fitting(schema) {
  if (schema.enum) return schema.enum[0];
  if (schema.format) return schema.format === 'date' ? '2027-01-06' : '2027-01-06T15:00:00Z';
  if (schema.properties) {
    return Object.fromEntries(Object.entries(schema.properties).map(([name, inner]) => [name, fitting(inner)]));
  }
  if (typeOf(schema) === 'array') return [itemsOf(schema)].flat().map(fitting);
  return { string: 'a', boolean: true }[typeOf(schema)] ?? schema.minimum ?? 1;
}

/** Functions that each spoil one part of a value of `schema`, with a label that says which. */
export function spoilers(schema, random, label = '') {
  const values = [...oddValues(schema), random.pick(WRONG_TYPES), random.pick(WRONG_TYPES)];
  const own = values.map((value) => ({
    label: `${label} = ${JSON.stringify(value).slice(0, 40)}`,
    spoil: () => value,
  }));
  const parts = schema.properties ?? (typeOf(schema) === 'array' ? [itemsOf(schema)].flat() : []);

  const inner = Object.entries(parts).flatMap(([key, part]) =>
    spoilers(part, random, `${label}.${key}`).map((each) => ({
      label: each.label,
      spoil(value) {
        const whole = value ?? fitting(schema);
        return Object.assign(Array.isArray(whole) ? [] : {}, whole, { [key]: each.spoil(whole[key]) });
      },
    })),
  );
  if (typeOf(schema) !== 'array') return [...own, ...inner];
  const twice = (value = fitting(schema)) => [...value, ...value];
  return [...own, ...inner, { label: `${label} repeated`, spoil: twice }];
}

export const toJson = (value) => JSON.stringify(value)?.replace(/\{"rawJson":"(.*?)"\}/g, '$1');

const asAddressText = (value) => value?.rawJson ?? (typeof value === 'object' ? JSON.stringify(value) : value);

const BROKEN_BODIES = {
  'cut short': '{"a":',
  oversize: JSON.stringify({ note: 'x'.repeat(LIMITS.jsonBytes) }),
  'deeply nested': `${'['.repeat(30_000)}${']'.repeat(30_000)}`,
  'a prototype key': '{"__proto__":{"id":1}}',
  'not UTF-8': Buffer.from([0x22, 0xff, 0xc0, 0x22]),
};

const BROKEN_HEADERS = [
  { 'content-type': 'text/plain' },
  { 'content-type': 'multipart/form-data' },
  { 'content-type': 'multipart/form-data; boundary=none' },
  { 'idempotency-key': 'k'.repeat(5000) },
  { 'idempotency-key': 'ÿ%' },
];

/** Ways to spoil a valid request to `operation`. `cursorSchema` is what its cursor holds, if it has one. */
export function malformations(route, operation, cursorSchema, random) {
  const found = [];
  const add = (label, change) => found.push({ label, apply: (request) => ({ ...request, ...change(request) }) });

  for (const { name, schema, in: place } of operation.parameters ?? []) {
    const part = place === 'path' ? 'params' : 'query';
    for (const { label, spoil } of spoilers(schema.items ?? schema, random, name)) {
      add(label, (request) => ({ [part]: { ...request[part], [name]: asAddressText(spoil()) } }));
    }
  }
  for (const { label, spoil } of cursorSchema ? spoilers(cursorSchema, random, 'inside the cursor') : []) {
    add(label, ({ query }) => ({ query: { ...query, cursor: Buffer.from(toJson(spoil())).toString('base64url') } }));
  }

  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  for (const { label, spoil } of bodySchema ? spoilers(bodySchema, random, 'body') : []) {
    add(label, ({ body }) => ({ body: spoil(body) }));
  }
  if (!route.startsWith('GET')) {
    for (const [label, bytes] of Object.entries(BROKEN_BODIES)) add(`a body: ${label}`, () => ({ bytes }));
    const header = random.pick(BROKEN_HEADERS);
    add(JSON.stringify(header).slice(0, 70), ({ headers }) => ({ headers: { ...headers, ...header } }));
    add('no body', () => ({ body: undefined }));
  }
  return found;
}
