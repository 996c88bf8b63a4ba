import { onDemand } from '@/components/onDemand';
import { Splash } from '@/components/Splash';
import { loadAllTexts } from '@/i18n';
import { hasStoredSession } from '@/store/sessionActions';

// The sign-in page does without the rest of the app, and without its texts.
const { Component, prefetch } = onDemand<object>(async () => {
  const [{ SignedInApp }] = await Promise.all([import('./SignedInApp'), loadAllTexts()]);
  return SignedInApp;
}, Splash);

export const SignedInApp = Component;

/** For someone who is signed in already, starts the download while their session is still being restored. */
export function prefetchSignedInApp(): void {
  void hasStoredSession().then((isStored) => isStored && prefetch());
}
