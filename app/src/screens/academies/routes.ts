import type { ScreenTable } from '@/navigation/types';

import type { SearchParams } from '../search/useSearchForm';
import { AcademiesScreen } from './AcademiesScreen';
import { AcademyScreen } from './AcademyScreen';
import { CheckInScreen } from './classes/CheckInScreen';
import { ClassEditorScreen } from './classes/ClassEditorScreen';
import { NearbyClassesScreen } from './classes/NearbyClassesScreen';
import { ScheduleScreen } from './classes/ScheduleScreen';
import { EditAcademyScreen, NewAcademyScreen } from './editor/AcademyEditor';
import { FeeEditorScreen } from './fees/FeeEditorScreen';
import { FeesScreen } from './fees/FeesScreen';
import { MemberFeesScreen } from './fees/MemberFees';
import { OwnFeesScreen } from './fees/OwnFeesScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Academies: SearchParams | undefined;
    NewAcademy: { draft?: string } | undefined;
    Academy: { id: string };
    EditAcademy: { id: string; draft?: string };
    Schedule: { id: string; date?: string };
    ClassEditor: { id: string; classId?: string; draft?: string };
    NearbyClasses: { lat?: number; lng?: number } | undefined;
    CheckIn: { id: string; classId: string; date: string };
    Fees: { id: string; status?: string; period?: string };
    MemberFees: { id: string; memberId: string };
    FeeEditor: { id: string; memberId?: string; draft?: string };
    OwnFees: { id: string };
  }
}

export const academiesScreens = {
  Academies: { path: 'academies', getComponent: () => AcademiesScreen, isKept: true },
  NewAcademy: { path: 'academies/new', getComponent: () => NewAcademyScreen },
  Academy: { path: 'academies/:id', getComponent: () => AcademyScreen, isKept: true },
  EditAcademy: { path: 'academies/:id/edit', getComponent: () => EditAcademyScreen },
  Schedule: { path: 'academies/:id/schedule', getComponent: () => ScheduleScreen, isKept: true },
  ClassEditor: { path: 'academies/:id/class', getComponent: () => ClassEditorScreen },
  NearbyClasses: { path: 'classes', getComponent: () => NearbyClassesScreen, isKept: true },
  CheckIn: { path: 'academies/:id/classes/:classId/:date', getComponent: () => CheckInScreen, isKept: true },
  Fees: { path: 'academies/:id/fees', getComponent: () => FeesScreen, isKept: true },
  FeeEditor: { path: 'academies/:id/fees/new', getComponent: () => FeeEditorScreen },
  MemberFees: { path: 'academies/:id/fees/:memberId', getComponent: () => MemberFeesScreen, isKept: true },
  OwnFees: { path: 'academies/:id/my-fees', getComponent: () => OwnFeesScreen, isKept: true },
} satisfies ScreenTable;
