import type { ScreenTable } from '@/navigation/types';

import { RankingScreen } from './RankingScreen';
import { RecordScreen } from './RecordScreen';
import { TrainingLogScreen } from './TrainingLogScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    TrainingLog: undefined;
    Record: { id?: string } | undefined;
    Ranking: undefined;
    NewSession: { inviteId?: string; draft?: string } | undefined;
    EditSession: { id: string; draft?: string };
    NewFight: { draft?: string } | undefined;
    EditFight: { id: string; draft?: string };
    Card360: { id: string; versus?: string };
    Journey: { id: string };
    NewPromotion: { draft?: string } | undefined;
    EditPromotion: { id: string; draft?: string };
    /** `id` is the invite's or the challenge's. */
    Rate: { id: string };
  }
}

export const progressScreens: ScreenTable = {
  TrainingLog: { path: 'training', component: TrainingLogScreen },
  Record: { path: 'record', component: RecordScreen },
  Ranking: { path: 'ranking', component: RankingScreen },
};
