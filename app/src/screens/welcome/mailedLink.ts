import type { SignInLink } from '@jiu-jitsu/domain/signIn';

// A mailed link opens in a browser. In the phone app it is pasted into the code field.

export function takeLinkFromAddress(): void {}

export const openedLink = (): SignInLink | null => null;

export function forgetOpenedLink(): void {}

export const currentPath = (): string | undefined => undefined;

export const followOtherTabs = () => () => {};
