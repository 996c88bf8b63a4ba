import { lazy } from 'react';

// The sign-in page does without the rest of the app.
export const SignedInApp = lazy(async () => ({ default: (await import('./SignedInApp')).SignedInApp }));
