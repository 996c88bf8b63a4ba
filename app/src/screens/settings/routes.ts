import type { ScreenTable } from '@/navigation/types';

import { SettingsScreen } from './SettingsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Settings: undefined;
  }
}

export const settingsScreens: ScreenTable = {
  Settings: { path: 'settings', component: SettingsScreen },
};
