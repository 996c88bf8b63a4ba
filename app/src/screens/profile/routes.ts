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

export const profileScreens: ScreenTable = {
  Me: { path: 'profile', component: MeScreen },
  EditProfile: { path: 'profile/edit', component: EditProfileScreen },
  Athlete: { path: 'athletes/:id', component: AthleteScreen },
};
