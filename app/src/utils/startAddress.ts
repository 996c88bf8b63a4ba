import { Linking } from 'react-native';

let latest = Linking.getInitialURL();
// The navigator, which follows links, is not there until someone has signed in.
Linking.addEventListener('url', ({ url }) => (latest = Promise.resolve(url)));

/** The link at which the signed-in app opens. */
export const startAddress = () => latest;

/** The next account to sign in then starts at home. */
export function forgetStartAddress(): void {
  latest = Promise.resolve(null);
}
