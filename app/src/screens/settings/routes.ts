import type { ScreenTable } from '@/navigation/types';

import { CreditsScreen } from './CreditsScreen';
import { SettingsScreen } from './SettingsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Settings: undefined;
    Credits: undefined;
  }
}

export const settingsScreens: ScreenTable = {
  Settings: { path: 'settings', component: SettingsScreen },
  Credits: { path: 'settings/credits', component: CreditsScreen },
};
