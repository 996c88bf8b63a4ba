import type { ScreenTable } from '@/navigation/types';

import { SearchScreen } from './SearchScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Search: { q?: string; region?: string } | undefined;
  }
}

export const searchScreens = {
  Search: { path: 'search', getComponent: () => SearchScreen },
} satisfies ScreenTable;
