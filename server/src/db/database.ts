import { CamelCasePlugin, Kysely, type Dialect } from 'kysely';

/** Each feature adds its own tables to this, from its `tables.ts`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}

/** The database, or an open transaction on it. */
export type Db = Kysely<Tables>;

export interface Statement {
  name: string;
  text: string;
}

export interface Database {
  db: Db;
  /** Runs a hot read that is planned once a connection. Never call it inside a transaction. */
  runPrepared<Row>(statement: Statement, values: string[]): Promise<Row[]>;
  /** Hears `pg_notify` from every server. `onGap` is called when some may have been missed. */
  listen(channel: string, onPayload: (payload: string) => void, onGap: () => void): Promise<void>;
  /** From now on no statement, lock or open transaction may last long. Migrations, seeds and backups come without it. */
  boundWaits(): Promise<void>;
  /** False while the disk is too full to write safely. */
  hasRoom(): boolean;
  /** Resolves with the cause if the database stops for good. The process should then end. */
  failed: Promise<Error>;
  close(): Promise<void>;
}

/** By type id, so that both engines give the same values: bigint and numeric as numbers, dates as text. */
export const VALUE_PARSERS: Record<number, (text: string) => unknown> = { 20: Number, 1700: Number, 1082: String };

export function createDb(dialect: Dialect): Db {
  return new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })] });
}
