import {
  createNavigatorFactory,
  DefaultTheme,
  findFocusedRoute,
  getStateFromPath,
  NavigationContainer,
  type LinkingOptions,
  type NavigationAction,
  type ParamListBase,
} from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';

import { useIsRightToLeft } from '@/components/Direction';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { HeaderContext } from '@/components/Screen';
import { colors } from '@/constants/theme';
import { ScreenKeyContext } from '@/hooks/useFormActivity';
import { LiveUpdates } from '@/screens/messaging/LiveUpdates';
import { KeepTrainingCached } from '@/screens/progress/training/KeepTrainingCached';
import { useForgetBlocked } from '@/screens/safety/useForgetBlocked';
import { startAddress } from '@/utils/startAddress';

import { createStack } from './createStack';
import { renderHeader } from './Header';
import { navigationRef, openSection, stateWithOnly } from './navigationRef';
import { SCREENS } from './screens';
import { BAR_SECTIONS, isTab } from './sections';
import { Shell } from './Shell';
import { TabNavigator } from './TabNavigator';
import type { RootList, ScreenLink, ScreenName } from './types';

const Stack = createStack<ParamListBase>();
const Tab = createNavigatorFactory(TabNavigator)();

const TABS = BAR_SECTIONS.map(({ screen }) => screen);
const STACKED = (Object.keys(SCREENS) as ScreenName[]).filter((name) => !isTab(name));
const componentOf = (name: ScreenName) => SCREENS[name].getComponent as () => ComponentType;
const idOf = ({ params }: { params?: { id?: string } }) => params?.id;
const pathsOf = (names: ScreenName[]) => Object.fromEntries(names.map((name) => [name, SCREENS[name].path]));

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const linking: LinkingOptions<RootList> = {
  prefixes: ['jiujitsusocial://'],
  getInitialURL: startAddress,
  // By default, an address that is not in the app's own history would make the tabs anew.
  getStateFromPath(path, config) {
    const fresh = getStateFromPath(path, config);
    const link = fresh && (findFocusedRoute(fresh) as ScreenLink | undefined);
    const kept = link && stateWithOnly({ name: link.name, params: link.params ?? {} });
    return kept ? ({ routes: kept.routes } as typeof fresh) : fresh;
  },
  getActionFromState: () => undefined,
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(STACKED) } },
};

// From iOS 26 a drag anywhere on a screen goes back by default, which takes the drags meant for sliders and maps.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function screenLayout({ route, children }: { route: { key: string }; children: ReactElement }) {
  return (
    <ScreenKeyContext value={route.key}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </ScreenKeyContext>
  );
}

function Tabs() {
  return (
    <Tab.Navigator screenLayout={screenLayout}>
      {TABS.map((name) => (
        <Tab.Screen key={name} name={name} getComponent={componentOf(name)} />
      ))}
    </Tab.Navigator>
  );
}

/** The stack does not know the tabs' names, so a screen's link to a tab ends here. */
function openLinkedTab({ payload }: NavigationAction): void {
  const link = payload as ScreenLink | undefined;
  if (link && isTab(link.name)) openSection(link.name, link.params);
}

export function MainNavigator() {
  useForgetBlocked();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      direction={useIsRightToLeft() ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
      onUnhandledAction={openLinkedTab}
    >
      <Stack.Navigator
        screenOptions={STACK_OPTIONS}
        screenLayout={screenLayout}
        layout={({ state, children }) => (
          <Shell state={state}>
            <HeaderContext value={renderHeader}>{children}</HeaderContext>
          </Shell>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {STACKED.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={componentOf(name)}
            getId={SCREENS[name].isOnePerId && idOf}
          />
        ))}
      </Stack.Navigator>
      <LiveUpdates />
      <KeepTrainingCached />
    </NavigationContainer>
  );
}
