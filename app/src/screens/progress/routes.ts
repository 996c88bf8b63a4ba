import type { ScreenTable } from '@/navigation/types';

import { RankingScreen } from './RankingScreen';
import { EditFightScreen, NewFightScreen } from './record/FightScreens';
import { RecordScreen } from './record/RecordScreen';
import { Card360Screen } from './skills/Card360Screen';
import { RateScreen } from './skills/RateScreen';
import { EditSessionScreen, NewSessionScreen } from './training/SessionScreens';
import { TrainingLogScreen } from './training/TrainingLogScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    TrainingLog: { date?: string } | undefined;
    Record: { id?: string } | undefined;
    Ranking: undefined;
    NewSession: { inviteId?: string; date?: string; draft?: string } | undefined;
    EditSession: { id: string; draft?: string };
    NewFight: { draft?: string } | undefined;
    EditFight: { id: string; draft?: string };
    Card360: { id: string; versus?: string };
    /** `id` is the invite's or the challenge's. */
    Rate: { id: string };
  }
}

export const progressScreens = {
  TrainingLog: { path: 'training', getComponent: () => TrainingLogScreen, isKept: true },
  Record: { path: 'record', getComponent: () => RecordScreen, isKept: true },
  Ranking: { path: 'ranking', getComponent: () => RankingScreen, isKept: true },
  NewSession: { path: 'training/new', getComponent: () => NewSessionScreen },
  EditSession: { path: 'training/:id/edit', getComponent: () => EditSessionScreen },
  NewFight: { path: 'record/new', getComponent: () => NewFightScreen },
  EditFight: { path: 'record/:id/edit', getComponent: () => EditFightScreen },
  Card360: { path: 'athletes/:id/card', getComponent: () => Card360Screen, isKept: true },
  Rate: { path: 'rate/:id', getComponent: () => RateScreen },
} satisfies ScreenTable;
