import type { ScreenTable } from '@/navigation/types';

import { AcademiesScreen } from './AcademiesScreen';
import { AcademyScreen } from './AcademyScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Academies: undefined;
    Academy: { id: string };
  }
}

export const academiesScreens: ScreenTable = {
  Academies: { path: 'academies', component: AcademiesScreen },
  Academy: { path: 'academies/:id', component: AcademyScreen },
};
