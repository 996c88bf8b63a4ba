import { RESULT_METHODS } from '@jiu-jitsu/domain/meetups';

import { i18n } from '.';

/** A method of the result form in the reader's language, and any other as it was written. */
export function methodName(method: string): string {
  const known = RESULT_METHODS.find((each) => each === method);
  return known ? i18n.t(`result.methods.${known}`) : method;
}
