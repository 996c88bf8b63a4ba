import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  type NavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { UnmountClosedScreenContext } from '@/components/Overlay';
import { createScreenWork, ScreenWorkContext } from '@/hooks/useWhileAwake';
import { useStoreSelector } from '@/store/hooks';
import { afterPaint } from '@/utils/timing';

import { closedKeyFor, screensToMount, type MountedScreen } from './keptScreens';
import { Pane } from './Pane';

const KEPT_MS = 5 * 60_000;

/** The app has one stack, whose router runs outside React. */
let mountedNow: MountedScreen[] = [];

/** Gives a screen that is opened again the key that it had, and so its mounted self. */
function ReopeningRouter(options: StackRouterOptions): ReturnType<typeof StackRouter> {
  const router = StackRouter(options);
  return {
    ...router,
    getStateForAction(state, action, config) {
      const next = router.getStateForAction(state, action, config);
      const top = next?.routes.at(-1);
      if (!next || !top || state.routes.some(({ key }) => key === top.key)) return next;
      const key = closedKeyFor(mountedNow, top);
      if (!key || next.routes.some((route) => route.key === key)) return next;
      return { ...next, routes: [...next.routes.slice(0, -1), { ...top, key }] } as typeof next;
    },
  };
}

interface StackedScreenProps {
  screen: MountedScreen;
  isShown: boolean;
  onUnmount(key: string): void;
}

function StackedScreen({ screen: { route, element, closedAs }, isShown, onUnmount }: StackedScreenProps) {
  const [work] = useState(createScreenWork);
  const isClosed = closedAs !== null;
  const unmount = useCallback(() => onUnmount(route.key), [onUnmount, route.key]);

  useEffect(() => {
    if (!isClosed) return afterPaint(() => work.setAwake(true));
    work.setAwake(false);
    const timer = setTimeout(unmount, KEPT_MS);
    return () => clearTimeout(timer);
  }, [work, isClosed, unmount]);

  return (
    <Pane isShown={isShown}>
      <UnmountClosedScreenContext value={isClosed ? unmount : null}>
        <ScreenWorkContext value={work}>{element}</ScreenWorkContext>
      </UnmountClosedScreenContext>
    </Pane>
  );
}

interface StackedScreensProps {
  routes: NavigationState['routes'];
  render(route: { key: string }): ReactElement;
}

function StackedScreens({ routes, render }: StackedScreensProps) {
  const changeCount = useStoreSelector((state) => state.changeCount);
  const [stack, setStack] = useState({ routes: [] as typeof routes, changeCount, mounted: [] as MountedScreen[] });
  if (stack.routes !== routes || stack.changeCount !== changeCount) {
    setStack({ routes, changeCount, mounted: screensToMount(stack.mounted, routes, changeCount, render) });
  }
  const unmount = useCallback((key: string) => {
    setStack((last) => ({
      ...last,
      mounted: last.mounted.filter(({ route, closedAs }) => route.key !== key || closedAs === null),
    }));
  }, []);
  useLayoutEffect(() => {
    mountedNow = stack.mounted;
    return () => void (mountedNow = []);
  }, [stack]);

  return stack.mounted.map((screen) => (
    <StackedScreen
      key={screen.route.key}
      screen={screen}
      isShown={screen.route.key === routes.at(-1)?.key}
      onUnmount={unmount}
    />
  ));
}

/** The native stack's own web version hides a covered screen with `display: none`, and its lists lose their place. */
function WebStack(props: Parameters<typeof useNavigationBuilder>[1]) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(ReopeningRouter, props);
  return (
    <NavigationContent>
      <View style={{ flex: 1 }}>
        <StackedScreens routes={state.routes} render={({ key }) => descriptors[key]?.render() ?? <></>} />
      </View>
    </NavigationContent>
  );
}

export const createStack = createNavigatorFactory(WebStack);
