import type { ScreenTable } from '@/navigation/types';

import { JourneyScreen } from './journey/JourneyScreen';
import { EditPromotionScreen, NewPromotionScreen } from './journey/PromotionScreens';
import { RankingScreen } from './RankingScreen';
import { EditFightScreen, NewFightScreen } from './record/FightScreens';
import { RecordScreen } from './record/RecordScreen';
import { Card360Screen } from './skills/Card360Screen';
import { RateScreen } from './skills/RateScreen';
import { EditSessionScreen, NewSessionScreen } from './training/SessionScreens';
import { TrainingLogScreen } from './training/TrainingLogScreen';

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
  NewSession: { path: 'training/new', component: NewSessionScreen },
  EditSession: { path: 'training/:id/edit', component: EditSessionScreen },
  NewFight: { path: 'record/new', component: NewFightScreen },
  EditFight: { path: 'record/:id/edit', component: EditFightScreen },
  Card360: { path: 'athletes/:id/card', component: Card360Screen },
  Journey: { path: 'athletes/:id/journey', component: JourneyScreen },
  NewPromotion: { path: 'promotions/new', component: NewPromotionScreen },
  EditPromotion: { path: 'promotions/:id/edit', component: EditPromotionScreen },
  Rate: { path: 'rate/:id', component: RateScreen },
};
