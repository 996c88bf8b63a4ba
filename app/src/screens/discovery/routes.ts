import type { ScreenTable } from '@/navigation/types';

import { DeckScreen } from './DeckScreen';
import { MapScreen } from './MapScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Map: undefined;
    Deck: undefined;
  }
}

export const discoveryScreens: ScreenTable = {
  Map: { path: '', component: MapScreen },
  Deck: { path: 'deck', component: DeckScreen },
};
