import { APP_PATH, LINK_PATH, readSignInLink, type SignInLink } from '@jiu-jitsu/domain/signIn';

let link: SignInLink | null = null;

/**
 * Call it before anything reads the address. That becomes the link's destination, so the token is not left on show
 * and any way of signing in ends there. The history entry keeps the link through a reload.
 */
export function takeLinkFromAddress(): void {
  if (location.pathname === LINK_PATH) {
    const signInLink = readSignInLink(location.hash);
    history.replaceState({ signInLink }, '', signInLink?.next ?? '/');
  }
  link = (history.state as { signInLink?: SignInLink | null } | null)?.signInLink ?? null;
}

/** The mailed link that opened this page, until it is used or put aside. */
export const openedLink = () => link;

export function forgetOpenedLink(): void {
  if (link) history.replaceState({ ...(history.state as object), signInLink: null }, '');
  link = null;
}

/** Where a mailed link should lead back to. */
export function currentPath(): string | undefined {
  const path = location.pathname + location.search;
  return path !== '/' && APP_PATH.test(path) ? path : undefined;
}

/** A mailed link opens a new tab. The tab that asked for it then signs in too. Gives the function that stops this. */
export function followOtherTabs(): () => void {
  const follow = ({ key, newValue }: StorageEvent) => key === 'session' && newValue && location.reload();
  addEventListener('storage', follow);
  return () => removeEventListener('storage', follow);
}
