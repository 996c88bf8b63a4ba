import type { JoinCode } from '@jiu-jitsu/domain/schemas/members';
import { Linking } from 'react-native';

export interface JoinSheet {
  academy: string;
  heading: string;
  steps: string;
  code: JoinCode;
  /** The screen that offers the sheet. */
  webAddress: string;
}

/** Phones cannot print from the app, so they open the same screen in the browser, which can. */
export function printSheet({ webAddress }: JoinSheet): void {
  void Linking.openURL(webAddress);
}
