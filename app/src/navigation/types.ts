import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Each area adds its screens from its `routes.ts`. Parameters are text, because they are the web address. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface ScreenParams {}

export type ScreenName = keyof ScreenParams;
export type ScreenList = { [Name in ScreenName]: ScreenParams[Name] };
export type RootList = ScreenList & { Tabs: NavigatorScreenParams<ScreenList> };
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenList, Name>;

export interface ScreenLink {
  name: ScreenName;
  params?: Record<string, string>;
}

export type ScreenTable = Partial<EveryScreen>;
/** A screen's code runs when `getComponent` is first called, so a new screen does not slow the app's start. */
export type EveryScreen = {
  [Name in ScreenName]: {
    path: string;
    getComponent(): ComponentType<ScreenProps<Name>>;
    /** Each `id` has one screen in the stack, which opening it again brings to the top. */
    isOnePerId?: true;
    /** The web keeps it mounted for a while once it is closed. Never set it on a form, which must start afresh. */
    isKept?: true;
  };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends ScreenList {}
  }
}
