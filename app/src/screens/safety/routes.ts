import type { ScreenTable } from '@/navigation/types';

import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import { ReportScreen } from './ReportScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    BlockedPeople: undefined;
    Report: { id: string; draft?: string };
  }
}

export const safetyScreens = {
  BlockedPeople: { path: 'settings/blocked', getComponent: () => BlockedPeopleScreen, isKept: true },
  Report: { path: 'athletes/:id/report', getComponent: () => ReportScreen },
} satisfies ScreenTable;
