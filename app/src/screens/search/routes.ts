import type { ScreenTable } from '@/navigation/types';

import { SearchScreen } from './SearchScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Search: { q?: string; region?: string } | undefined;
  }
}

export const searchScreens: ScreenTable = {
  Search: { path: 'search', component: SearchScreen },
};
