import { TabRouter, useIsFocused, useNavigationBuilder } from '@react-navigation/native';
import { startTransition, useCallback, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { createScreenWork, ScreenWorkContext } from '@/hooks/useWhileAwake';
import { useStoreSelector } from '@/store/hooks';
import { afterPaint, whenIdle } from '@/utils/timing';

import { Pane } from './Pane';

/** A tab that is mounted ahead gets this long to load, before it falls asleep like any hidden one. */
const LOADING_MS = 1500;
const FIRST_PAUSE_MS = 1000;
const NEXT_PAUSE_MS = 200;

function Tab({ isShown, children }: { isShown: boolean; children: ReactNode }) {
  const [work] = useState(createScreenWork);
  const [isAhead, setIsAhead] = useState(!isShown);
  if (isAhead && isShown) setIsAhead(false);

  useEffect(() => {
    if (!isAhead) return afterPaint(() => work.setAwake(isShown));
    const timer = setTimeout(() => work.setAwake(false), LOADING_MS);
    return () => clearTimeout(timer);
  }, [work, isShown, isAhead]);

  return (
    <Pane isShown={isShown}>
      <ScreenWorkContext value={work}>{children}</ScreenWorkContext>
    </Pane>
  );
}

/** Calls `run` once nothing has been loading for a while, so that it never holds up the screen that is on show. */
function WhenQuiet({ pauseMs, run }: { pauseMs: number; run(): void }) {
  const isLoading = useStoreSelector(({ api }) =>
    Object.values(api.queries).some((query) => query?.status === 'pending'),
  );
  useEffect(() => (isLoading ? undefined : whenIdle(pauseMs, run)), [isLoading, pauseMs, run]);
  return null;
}

/** Keeps each tab mounted once it has been opened, and mounts the others one by one while the device is idle. */
export function TabNavigator(props: Parameters<typeof useNavigationBuilder>[1]) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(TabRouter, props);
  const [mounted, setMounted] = useState<string[]>([]);
  // A screen that is opened by its address lies over the tabs, and does not wait for the one under it.
  const open = useIsFocused() ? state.routes[state.index]?.name : undefined;
  if (open && !mounted.includes(open)) setMounted([...mounted, open]);

  const next = state.routeNames.find((name) => !mounted.includes(name));
  const mountNext = useCallback(() => {
    if (next) startTransition(() => setMounted((names) => [...names, next]));
  }, [next]);

  return (
    <NavigationContent>
      <View style={{ flex: 1 }}>
        {state.routes.map(
          ({ key, name }, index) =>
            mounted.includes(name) && (
              <Tab key={key} isShown={index === state.index}>
                {descriptors[key]?.render()}
              </Tab>
            ),
        )}
      </View>
      {next && <WhenQuiet pauseMs={mounted.length > 1 ? NEXT_PAUSE_MS : FIRST_PAUSE_MS} run={mountNext} />}
    </NavigationContent>
  );
}
