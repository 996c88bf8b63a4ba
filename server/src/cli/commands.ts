import { checkBackup } from '../backup/file';
import { restoreBackup } from '../backup/restore';
import { writeBackup } from '../backup/write';
import { MIGRATIONS } from '../migrations';
import { seed } from '../seed';
import { OperatorError, type Settings } from '../settings';
import { existing, withDatabase, withServices } from './database';
import { changeSuspension, printReports } from './moderate';
import { serve } from './serve';

type Options = Record<string, string | undefined>;

export interface Command {
  summary: string;
  /** What its one argument is, if it takes one. */
  argument?: string;
  /** Each takes a whole number. */
  options?: string[];
  run(settings: Settings, argument: string, options: Options): Promise<void>;
}

const MOST_ATHLETES = 2_000_000;
const MOST_PAGES = 100_000;

function readCount(name: string, text: string, most: number): number {
  const count = /^\d+([,_]\d{3})*$/.test(text) ? Number(text.replace(/[,_]/g, '')) : 0;
  if (count >= 1 && count <= most) return count;
  throw new OperatorError(`--${name} must be a whole number from 1 to ${most}, not "${text}"`);
}

export const COMMANDS: Record<string, Command> = {
  serve: { summary: 'Serve the API and the web app. This is the default.', run: serve },
  seed: {
    summary: 'Fill a database that has no real accounts with made-up people.',
    options: ['athletes'],
    async run(settings, _argument, { athletes = '500' }) {
      const count = readCount('athletes', athletes, MOST_ATHLETES);
      await withServices(settings, (services) => seed(services, count));
      console.log(`Seeded ${count} made-up athletes. Sign in as athlete1@example.com.`);
    },
  },
  backup: {
    summary: 'Write the whole database to a new file.',
    argument: 'FILE',
    run: (settings, file) =>
      withDatabase(existing(settings), async ({ db }) => {
        console.log(`Backed up ${await writeBackup(db, file)} rows to ${file}`);
      }),
  },
  restore: {
    summary: 'Load a backup into an empty database.',
    argument: 'FILE',
    async run(settings, file) {
      await checkBackup(file, MIGRATIONS);
      await withDatabase(settings, async ({ db }) => {
        console.log(`Restored ${await restoreBackup(db, file, MIGRATIONS)} rows from ${file}`);
      });
    },
  },
  reports: {
    summary: 'List what athletes have reported, newest first.',
    options: ['page'],
    run(settings, _argument, { page = '1' }) {
      const number = readCount('page', page, MOST_PAGES);
      return withServices(existing(settings), (services) => printReports(services, number));
    },
  },
  suspend: {
    summary: 'Sign an athlete out, hide them, and refuse their sign-in.',
    argument: 'ID|EMAIL',
    run: (settings, who) => withServices(existing(settings), (services) => changeSuspension(services, who, true)),
  },
  unsuspend: {
    summary: 'Restore a suspended account.',
    argument: 'ID|EMAIL',
    run: (settings, who) => withServices(existing(settings), (services) => changeSuspension(services, who, false)),
  },
};
