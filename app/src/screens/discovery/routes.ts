import type { ScreenTable } from '@/navigation/types';

import { DeckScreen } from './DeckScreen';
import { MapScreen } from './MapScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Map: undefined;
    Deck: undefined;
  }
}

export const discoveryScreens = {
  Map: { path: '', getComponent: () => MapScreen },
  Deck: { path: 'deck', getComponent: () => DeckScreen },
} satisfies ScreenTable;
