import { createHash } from 'node:crypto';
import { readdirSync, writeFileSync } from 'node:fs';

import type { Route } from '../server/src/http/route';

const SCHEMAS = 'domain/src/schemas';

interface JsonSchema {
  type?: string | string[];
  const?: unknown;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  allOf?: JsonSchema[];
  items?: JsonSchema | JsonSchema[];
  properties?: Record<string, JsonSchema>;
  patternProperties?: Record<string, JsonSchema>;
  required?: string[];
}

/** The types of the object schemas that the domain exports, by their JSON. Some say more than their JSON does. */
async function namedTypes(): Promise<Map<string, string>> {
  const types = new Map<string, string>();
  for (const file of readdirSync(SCHEMAS).map((name) => name.replace(/\.ts$/, ''))) {
    const exported = (await import(`../${SCHEMAS}/${file}`)) as Record<string, JsonSchema>;
    for (const [name, schema] of Object.entries(exported)) {
      if (schema.type !== 'object' && !schema.anyOf) continue;
      types.set(JSON.stringify(schema), `Static<typeof import('@jiu-jitsu/domain/schemas/${file}').${name}>`);
    }
  }
  return types;
}

function typeOf(schema: JsonSchema, named: Map<string, string>): string {
  const inner = (each: JsonSchema) => typeOf(each, named);
  const anyOf = (choices: JsonSchema[]) => `(${choices.map(inner).join(' | ')})`;
  const { type, items = {}, properties, patternProperties, required } = schema;
  const name = named.get(JSON.stringify(schema));
  if (name) return name;

  const values = 'const' in schema ? [schema.const] : schema.enum;
  if (values) return values.map((value) => JSON.stringify(value)).join(' | ');
  if (Array.isArray(type))
    return anyOf(type.map((each) => (each === 'null' ? { type: each } : { ...schema, type: each })));
  if (schema.anyOf) return anyOf(schema.anyOf);
  if (schema.allOf) return `(${schema.allOf.map(inner).join(' & ')})`;

  if (type === 'array') return Array.isArray(items) ? `[${items.map(inner).join(', ')}]` : `(${inner(items)})[]`;
  if (type !== 'object') return type === 'integer' ? 'number' : (type ?? 'unknown');
  if (!properties) return `Record<string, ${inner(Object.values(patternProperties ?? {})[0] ?? {})}>`;
  const fields = Object.entries(properties).map(
    ([key, field]) => `${JSON.stringify(key)}${required?.includes(key) ? '' : '?'}: ${inner(field)}`,
  );
  return `{ ${fields.join('; ')} }`;
}

function entryOf(route: Route, named: Map<string, string>): string {
  const parts = (['params', 'query', 'body'] as const).flatMap((part) => {
    const schema = route[part] as JsonSchema | undefined;
    const isOptional = part === 'query' && !schema?.required?.length;
    return schema ? `${part}${isOptional ? '?' : ''}: ${typeOf(schema, named)}` : [];
  });
  if (route.readUpload) parts.push('body: FormData');
  const reply = route.reply ? typeOf(route.reply as JsonSchema, named) : 'void';
  return `  '${route.method} ${route.url}': { input: { ${parts.join('; ')} }; reply: ${reply} };`;
}

/** Changes when the shape of one of the replies does, and not when only its description is reworded. */
function shapeOf(routes: Route[]): string {
  const types = routes.map(({ url, reply = {} }) => url + typeOf(reply as JsonSchema, new Map()));
  return createHash('sha256').update(types.sort().join()).digest('hex').slice(0, 8);
}

/** Writes each route's input and reply as types, so that the app is checked against them without compiling the server. */
export async function buildRouteTypes(): Promise<void> {
  const [{ FEATURES }, named] = await Promise.all([import('../server/src/features'), namedTypes()]);
  const routes = FEATURES.flatMap((feature) => feature.routes);
  const reads = routes.filter(({ method }) => method === 'GET');
  const lines = [
    "import type { Static } from 'typebox';",
    'export interface Routes {',
    ...routes.map((route) => entryOf(route, named)),
    '}',
    `export const REPLIES_SHAPE = '${shapeOf(reads)}';`,
    `export const PROFILE_SHAPE = '${shapeOf(reads.filter(({ url }) => url === '/me'))}';`,
  ];
  writeFileSync('app/src/generated/routes.ts', `${lines.join('\n')}\n`);
}
