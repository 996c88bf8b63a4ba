import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';

import type { ScreenLink, ScreenList, ScreenName } from './types';

export const navigationRef = createNavigationContainerRef<ScreenList>();

export function openLink({ name, params }: ScreenLink): void {
  navigationRef.dispatch(CommonActions.navigate(name, params));
}

/** Starts afresh at one of the menu's screens. */
export function openSection(name: ScreenName, params?: ScreenLink['params']): void {
  navigationRef.dispatch(CommonActions.reset({ routes: [{ name, params }] }));
}

/** A screen that was opened by its address has nothing behind it but home. */
export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else openSection('Map');
}
