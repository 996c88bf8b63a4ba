import type { ScreenTable } from '@/navigation/types';

import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import { ReportScreen } from './ReportScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    BlockedPeople: undefined;
    Report: { id: string; draft?: string };
  }
}

export const safetyScreens: ScreenTable = {
  BlockedPeople: { path: 'settings/blocked', component: BlockedPeopleScreen },
  Report: { path: 'athletes/:id/report', component: ReportScreen },
};
