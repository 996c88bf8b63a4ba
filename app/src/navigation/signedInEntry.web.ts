import { onDemand } from '@/components/onDemand';
import { Splash } from '@/components/Splash';
import { hasStoredSession } from '@/store/sessionActions';

// The sign-in page does without the rest of the app.
const { Component, prefetch } = onDemand<object>(async () => (await import('./SignedInApp')).SignedInApp, Splash);
void hasStoredSession().then((isStored) => isStored && prefetch());

export const SignedInApp = Component;
