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

export const academiesScreens = {
  Academies: { path: 'academies', getComponent: () => AcademiesScreen },
  NewAcademy: { path: 'academies/new', getComponent: () => NewAcademyScreen },
  Academy: { path: 'academies/:id', getComponent: () => AcademyScreen },
  EditAcademy: { path: 'academies/:id/edit', getComponent: () => EditAcademyScreen },
  Schedule: { path: 'academies/:id/schedule', getComponent: () => ScheduleScreen },
  ClassEditor: { path: 'academies/:id/class', getComponent: () => ClassEditorScreen },
  CheckIn: { path: 'classes/:classId/:date', getComponent: () => CheckInScreen },
  Fees: { path: 'academies/:id/fees', getComponent: () => FeesScreen },
  FeeEditor: { path: 'academies/:id/fees/new', getComponent: () => FeeEditorScreen },
  OwnFees: { path: 'academies/:id/my-fees', getComponent: () => OwnFeesScreen },
} satisfies ScreenTable;
