import type { Fight } from '@jiu-jitsu/domain/schemas/record';

import { deleteFight, editFight, logFight, recordRead, type FightEntry } from '@/api/record';
import { useItems } from '@/components/PagedList';
import { useMe } from '@/hooks/useMe';
import { usePagedRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { recordOverlays } from '@/store/outbox/overlays';

import { latestFirst } from '../entries';

export type ShownFight = FightEntry & Partial<Fight>;

const OVERLAYS = recordOverlays<FightEntry, ShownFight>({ add: logFight, edit: editFight, remove: deleteFight });
const TOTALS = { win: 'wins', loss: 'losses', draw: 'draws' } as const;

export function useFights(athleteId: string) {
  const query = usePagedRead(recordRead, athleteId);
  const read = useItems<ShownFight>(query);
  const fights = useWithQueuedWrites(read, athleteId === useMe().id ? OVERLAYS : []);

  // The server's totals cover every page; the difference is what the queued writes make.
  const selfLogged = { wins: 0, losses: 0, draws: 0, ...query.currentData?.pages[0]?.selfLogged };
  for (const { challengeId, result } of read) if (!challengeId) selfLogged[TOTALS[result]]--;
  for (const { challengeId, result } of fights) if (!challengeId) selfLogged[TOTALS[result]]++;
  return { query, fights: latestFirst(fights), selfLogged };
}
