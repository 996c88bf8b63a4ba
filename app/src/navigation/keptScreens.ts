// On the web a closed screen stays mounted for a while, so that opening it again shows it at once and as it was left.
import type { NavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SCREENS } from './screens';
import type { ScreenName } from './types';

type Route = NavigationState['routes'][number];

export interface MountedScreen {
  route: Route;
  element: ReactElement;
  /** The store's `changeCount` when the screen was mounted. */
  changeCount: number;
  /** Counts up with each screen that closes. Null while it is open. */
  closedAs: number | null;
}

const MAX_CLOSED = 6;

function addressOf({ name, params = {} }: Pick<Route, 'name' | 'params'>): string {
  return name + JSON.stringify(params, Object.keys(params).sort());
}

/** The key of the closed screen that shows what `route` asks for. */
export function closedKeyFor(mounted: MountedScreen[], route: Pick<Route, 'name' | 'params'>): string | undefined {
  return mounted.find((each) => each.closedAs !== null && addressOf(each.route) === addressOf(route))?.route.key;
}

/** The screens to have mounted while `routes` are open. Each keeps its place, since a moved one loses its scroll position. */
export function screensToMount(
  mounted: MountedScreen[],
  routes: Route[],
  changeCount: number,
  render: (route: Route) => ReactElement,
): MountedScreen[] {
  const turn = Math.max(0, ...mounted.map(({ closedAs }) => closedAs ?? 0)) + 1;
  const staying = mounted.flatMap((screen): MountedScreen | [] => {
    const route = routes.find(({ key }) => key === screen.route.key);
    if (route) {
      const isSame = route.state === screen.route.state && addressOf(route) === addressOf(screen.route);
      return { ...screen, route, element: isSame ? screen.element : render(route), closedAs: null };
    }
    // After any change, the screen could come back showing what is no longer true.
    const isKept = SCREENS[screen.route.name as ScreenName]?.isKept && screen.changeCount === changeCount;
    return isKept ? { ...screen, closedAs: screen.closedAs ?? turn } : [];
  });

  const closed = staying.filter(({ closedAs }) => closedAs !== null);
  const tooOld = closed.sort((a, b) => (b.closedAs ?? 0) - (a.closedAs ?? 0)).slice(MAX_CLOSED);
  const added = routes.filter(({ key }) => !mounted.some(({ route }) => route.key === key));
  return [
    ...staying.filter((screen) => !tooOld.includes(screen)),
    ...added.map((route) => ({ route, element: render(route), changeCount, closedAs: null })),
  ];
}
