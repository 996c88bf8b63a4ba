import type { AthleteRow } from '../athletes/tables';
import type { Context } from '../services';

export async function profileTotals(_context: Context, _athlete: AthleteRow) {
  return { ossCount: 0, wins: 0, losses: 0, draws: 0, currentStreak: 0, bestStreak: 0 };
}
