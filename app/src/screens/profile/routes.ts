import type { ScreenTable } from '@/navigation/types';

import { AthleteScreen } from './AthleteScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { MeScreen } from './MeScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Me: undefined;
    EditProfile: { draft?: string } | undefined;
    Athlete: { id: string };
  }
}

export const profileScreens = {
  Me: { path: 'profile', getComponent: () => MeScreen },
  EditProfile: { path: 'profile/edit', getComponent: () => EditProfileScreen },
  Athlete: { path: 'athletes/:id', getComponent: () => AthleteScreen, isKept: true },
} satisfies ScreenTable;
