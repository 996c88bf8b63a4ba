import type { ScreenTable } from '@/navigation/types';

import { RankingScreen } from './RankingScreen';
import { RecordScreen } from './RecordScreen';
import { TrainingLogScreen } from './TrainingLogScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    TrainingLog: undefined;
    Record: { id?: string } | undefined;
    Ranking: undefined;
  }
}

export const progressScreens: ScreenTable = {
  TrainingLog: { path: 'training', component: TrainingLogScreen },
  Record: { path: 'record', component: RecordScreen },
  Ranking: { path: 'ranking', component: RankingScreen },
};
