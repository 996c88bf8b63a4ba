import pg from 'pg';

import { VALUE_PARSERS, type Statement } from './database';

type Parse = (text: string) => unknown;
interface Column {
  name: string;
  parse: Parse;
}

export const parserFor = (typeId: number): Parse => VALUE_PARSERS[typeId] ?? pg.types.getTypeParser(typeId);

/** The statements that a connection has prepared, each with the columns that it gives. */
const prepared = new WeakMap<pg.Connection, Map<string, Column[]>>();

/**
 * A query for `pg`'s `submit` interface. Its own kind asks for the columns and builds their parsers on every
 * call, a tenth of the time of a short request. This one does so once a connection.
 */
class PreparedRead implements pg.Submittable {
  /** Set by `pg`. */
  declare callback: (error: Error | null, rows?: unknown[]) => void;
  private known = new Map<string, Column[]>();
  private readonly rows: unknown[] = [];

  constructor(
    private readonly statement: Statement,
    private readonly parameters: string[],
  ) {}

  submit(connection: pg.Connection): void {
    const { name, text } = this.statement;
    this.known = prepared.get(connection) ?? this.known;
    prepared.set(connection, this.known);
    connection.stream.cork();
    if (!this.known.has(name)) {
      this.known.set(name, []);
      connection.parse({ name, text, types: [] }, false);
      connection.describe({ type: 'S', name }, false);
    }
    connection.bind({ statement: name, values: this.parameters }, false);
    connection.execute({}, false);
    connection.sync();
    connection.stream.uncork();
  }

  handleRowDescription({ fields }: { fields: pg.FieldDef[] }): void {
    this.known.set(
      this.statement.name,
      fields.map(({ name, dataTypeID }) => ({ name, parse: parserFor(dataTypeID) })),
    );
  }

  handleDataRow({ fields }: { fields: (string | null)[] }): void {
    const row: Record<string, unknown> = {};
    this.known.get(this.statement.name)?.forEach(({ name, parse }, at) => {
      const text = fields[at] ?? null;
      row[name] = text === null ? null : parse(text);
    });
    this.rows.push(row);
  }

  handleCommandComplete(): void {}
  handleError(error: Error): void {
    this.callback(error);
  }
  handleReadyForQuery(): void {
    this.callback(null, this.rows);
  }
}

/** The pool drops a connection whose query fails, so a statement that failed to parse is not remembered. */
export function runPrepared<Row>(pool: pg.Pool, statement: Statement, values: string[]): Promise<Row[]> {
  // The pool resolves with what the query gives its callback, which its types do not say.
  return pool.query(new PreparedRead(statement, values)) as unknown as Promise<Row[]>;
}
