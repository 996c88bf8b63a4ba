import type { ScreenTable } from '@/navigation/types';

import { JourneyScreen } from './JourneyScreen';
import { PromoteScreen } from './PromoteScreen';
import { EditPromotionScreen, NewPromotionScreen } from './PromotionScreens';

declare module '@/navigation/types' {
  interface ScreenParams {
    Journey: { id: string };
    NewPromotion: { draft?: string } | undefined;
    EditPromotion: { id: string; draft?: string };
    /** `id` is the academy's. */
    Promote: { id: string; memberId?: string; draft?: string };
  }
}

export const beltsScreens = {
  Journey: { path: 'athletes/:id/journey', getComponent: () => JourneyScreen, isKept: true },
  NewPromotion: { path: 'promotions/new', getComponent: () => NewPromotionScreen },
  EditPromotion: { path: 'promotions/:id/edit', getComponent: () => EditPromotionScreen },
  Promote: { path: 'academies/:id/promote', getComponent: () => PromoteScreen },
} satisfies ScreenTable;
