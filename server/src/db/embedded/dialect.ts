import {
  CompiledQuery,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type DatabaseConnection,
  type Dialect,
} from 'kysely';

import type { WorkerRequest, WorkerRows } from './worker';

/** The engine has one connection. Callers take turns, or one's rollback would undo another's write. */
export function embeddedDialect(
  send: (request: WorkerRequest) => Promise<WorkerRows>,
  stop: () => Promise<void>,
): Dialect {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      const { rows, affectedRows } = await send({ text: sql, values: parameters });
      return { rows: rows as Row[], numAffectedRows: BigInt(affectedRows ?? 0) };
    },
    streamQuery() {
      throw new Error('The embedded database does not stream rows');
    },
  };

  let lastTurn = Promise.resolve();
  let endTurn = () => {};
  async function takeTurn(): Promise<DatabaseConnection> {
    const previous = lastTurn;
    let end = () => {};
    lastTurn = new Promise((resolve) => (end = resolve));
    await previous;
    endTurn = end;
    return connection;
  }
  const run = async (text: string) => void (await connection.executeQuery(CompiledQuery.raw(text)));

  return {
    createAdapter: () => new PostgresAdapter(),
    createIntrospector: (db) => new PostgresIntrospector(db),
    createQueryCompiler: () => new PostgresQueryCompiler(),
    createDriver: () => ({
      init: async () => {},
      acquireConnection: takeTurn,
      releaseConnection: async () => endTurn(),
      beginTransaction: () => run('begin'),
      commitTransaction: () => run('commit'),
      rollbackTransaction: () => run('rollback'),
      destroy: () => takeTurn().then(stop),
    }),
  };
}
