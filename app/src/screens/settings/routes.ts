import type { ScreenTable } from '@/navigation/types';

import { CreditsScreen } from './CreditsScreen';
import { SettingsScreen } from './SettingsScreen';
import { TermsScreen } from './TermsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Settings: undefined;
    Credits: undefined;
    Terms: undefined;
  }
}

export const settingsScreens = {
  Settings: { path: 'settings', getComponent: () => SettingsScreen, isKept: true },
  Credits: { path: 'settings/credits', getComponent: () => CreditsScreen, isKept: true },
  Terms: { path: 'terms', getComponent: () => TermsScreen, isKept: true },
} satisfies ScreenTable;
