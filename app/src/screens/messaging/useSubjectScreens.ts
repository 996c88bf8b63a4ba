import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  LinkingContext,
  StackActions,
} from '@react-navigation/native';
import { useContext, useMemo } from 'react';

import { navigationRef } from '@/navigation/navigationRef';

/** Leads from a notification's address to its screen. */
export function useSubjectScreens() {
  const screens = useContext(LinkingContext).options?.config;
  return useMemo(() => {
    function shownAddress(): string | undefined {
      const state = navigationRef.isReady() ? navigationRef.getRootState() : undefined;
      return state && getPathFromState(state, screens);
    }

    return {
      /** Whether the address's screen is on show, whatever its query. */
      isShown: (address: string) => address.split('?')[0] === shownAddress()?.split('?')[0],
      /** Opens it over the screen on show, so that Back returns there. Following a link would close that screen. */
      open(address: string): void {
        const state = getStateFromPath(address, screens);
        const route = state && findFocusedRoute(state);
        if (route && address !== shownAddress()) navigationRef.dispatch(StackActions.push(route.name, route.params));
      },
    };
  }, [screens]);
}
