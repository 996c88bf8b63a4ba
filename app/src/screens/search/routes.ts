import type { ScreenTable } from '@/navigation/types';

import { SearchScreen } from './SearchScreen';
import type { SearchParams } from './useSearchForm';

declare module '@/navigation/types' {
  interface ScreenParams {
    Search: (SearchParams & { challengeable?: 'true' }) | undefined;
  }
}

export const searchScreens = {
  Search: { path: 'search', getComponent: () => SearchScreen },
} satisfies ScreenTable;
