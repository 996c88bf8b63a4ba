import type { ScreenTable } from '@/navigation/types';

import { CreditsScreen } from './CreditsScreen';
import { SettingsScreen } from './SettingsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Settings: undefined;
    Credits: undefined;
  }
}

export const settingsScreens = {
  Settings: { path: 'settings', getComponent: () => SettingsScreen },
  Credits: { path: 'settings/credits', getComponent: () => CreditsScreen },
} satisfies ScreenTable;
