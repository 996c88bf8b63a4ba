// It listens for links from the app's start.
import '@/utils/startAddress';

export { SignedInApp } from './SignedInApp';

/** On phones the whole app is in one bundle. */
export function prefetchSignedInApp(): void {}
