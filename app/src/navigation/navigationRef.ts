import {
  CommonActions,
  createNavigationContainerRef,
  TabActions,
  TabRouter,
  type ParamListBase,
  type TabNavigationState,
} from '@react-navigation/native';

import { nanoid } from '@reduxjs/toolkit';

import { isTab } from './sections';
import type { RootList, ScreenLink, ScreenName } from './types';

export const navigationRef = createNavigationContainerRef<RootList>();

export function openLink({ name, params }: ScreenLink): void {
  navigationRef.dispatch(CommonActions.navigate(name, params));
}

function withTabOpen(tabs: TabNavigationState<ParamListBase>, { name, params }: ScreenLink) {
  const kept = tabs.routes.find((route) => route.name === name)?.params;
  const options = { routeNames: tabs.routeNames, routeParamList: {}, routeGetIdList: {} };
  return TabRouter({}).getStateForAction(tabs, TabActions.jumpTo(name, params ?? kept), options) ?? tabs;
}

/** The state in which only `link` is open, as a tab or over the tabs. Those keep their keys, and so stay mounted. */
export function stateWithOnly({ name, params }: ScreenLink) {
  const root = navigationRef.isReady() ? navigationRef.getRootState() : undefined;
  const tabs = root?.routes[0];
  if (!tabs) return undefined;
  const routes = isTab(name)
    ? [{ ...tabs, state: withTabOpen(tabs.state as TabNavigationState<ParamListBase>, { name, params }) }]
    : [tabs, { key: `${name}-${nanoid()}`, name, params }];
  return { ...root, index: routes.length - 1, routes };
}

/** Closes the open screens, and shows a tab as it was left, or one of the menu's other screens. */
export function openSection(name: ScreenName, params?: ScreenLink['params']): void {
  const state = stateWithOnly({ name, params });
  // One action does it all, so that a form which asks before it is left can repeat the whole of it.
  if (state) navigationRef.dispatch({ type: 'RESET', target: state.key, payload: state });
}

/** The tabs lie under every other screen, also under one that was opened by its address. */
export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}
