import type { AthleteRow } from '../athletes/tables';
import type { Context } from '../services';
import type { Random } from './random';

/** What each feature's seed step gets. `athletes[n]` signs in as `athlete<n + 1>@example.com`. */
export interface World extends Context {
  random: Random;
  athletes: AthleteRow[];
}
