import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Direction } from '@/components/Direction';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Splash } from '@/components/Splash';
import { Toasts } from '@/components/Toasts';
import { useStartup } from '@/hooks/useStartup';
import { takeLinkFromAddress } from '@/screens/welcome/mailedLink';
import { WelcomeScreen } from '@/screens/welcome/WelcomeScreen';
import { useStoreSelector } from '@/store/hooks';

import { prefetchSignedInApp, SignedInApp } from './signedInEntry';

takeLinkFromAddress();
prefetchSignedInApp();

export function Root() {
  const isReady = useStartup();
  const accountId = useStoreSelector(({ session }) => session.accountId);
  if (!isReady) return <Splash />;

  return (
    <Direction>
      <ErrorBoundary>{accountId ? <SignedInApp key={accountId} /> : <WelcomeScreen />}</ErrorBoundary>
      <ConfirmDialog />
      <Toasts />
    </Direction>
  );
}
