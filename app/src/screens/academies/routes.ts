import type { ScreenTable } from '@/navigation/types';

import { AcademiesScreen } from './AcademiesScreen';
import { AcademyScreen } from './AcademyScreen';
import { CheckInScreen } from './classes/CheckInScreen';
import { ClassEditorScreen } from './classes/ClassEditorScreen';
import { ScheduleScreen } from './classes/ScheduleScreen';
import { EditAcademyScreen, NewAcademyScreen } from './editor/AcademyEditor';
import { FeeEditorScreen } from './fees/FeeEditorScreen';
import { FeesScreen } from './fees/FeesScreen';
import { OwnFeesScreen } from './fees/OwnFeesScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Academies: undefined;
    NewAcademy: { draft?: string } | undefined;
    Academy: { id: string };
    EditAcademy: { id: string; draft?: string };
    Schedule: { id: string };
    ClassEditor: { id: string; classId?: string; draft?: string };
    CheckIn: { classId: string; date: string };
    Fees: { id: string };
    FeeEditor: { id: string; draft?: string };
    OwnFees: { id: string };
  }
}

export const academiesScreens: ScreenTable = {
  Academies: { path: 'academies', component: AcademiesScreen },
  NewAcademy: { path: 'academies/new', component: NewAcademyScreen },
  Academy: { path: 'academies/:id', component: AcademyScreen },
  EditAcademy: { path: 'academies/:id/edit', component: EditAcademyScreen },
  Schedule: { path: 'academies/:id/schedule', component: ScheduleScreen },
  ClassEditor: { path: 'academies/:id/class', component: ClassEditorScreen },
  CheckIn: { path: 'classes/:classId/:date', component: CheckInScreen },
  Fees: { path: 'academies/:id/fees', component: FeesScreen },
  FeeEditor: { path: 'academies/:id/fees/new', component: FeeEditorScreen },
  OwnFees: { path: 'academies/:id/my-fees', component: OwnFeesScreen },
};
