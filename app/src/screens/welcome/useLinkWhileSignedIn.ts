import { useEffect } from 'react';

import { showToast } from '@/components/Toasts';
import { i18n } from '@/i18n';

import { forgetOpenedLink, openedLink } from './mailedLink';

/** A mailed link never switches accounts, which would drop unsent changes. One for another email says so. */
export function useLinkWhileSignedIn(ownEmail: string | undefined): void {
  useEffect(() => {
    const email = openedLink()?.email;
    forgetOpenedLink();
    if (email && ownEmail && email !== ownEmail) showToast({ text: i18n.t('welcome.signOutFirst', { email }) });
  }, [ownEmail]);
}
