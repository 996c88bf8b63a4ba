import type { OwnProfile } from '@jiu-jitsu/domain/schemas/athletes';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { changeProfile, ownProfileRead, type ProfileEdit } from '@/api/athletes';
import { BarePage } from '@/components/BarePage';
import { Button } from '@/components/Button';
import { Splash } from '@/components/Splash';
import { EmptyState } from '@/components/States';
import { PROFILE_SHAPE } from '@/generated/routes';
import { MeContext } from '@/hooks/useMe';
import { useRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { useLinkWhileSignedIn } from '@/screens/welcome/useLinkWhileSignedIn';
import { useStoreSelector } from '@/store/hooks';
import { overlay } from '@/store/outbox/overlays';

import { MainNavigator } from './MainNavigator';
import { startWebUpdates } from './webUpdates';

const PROFILE_OVERLAYS = [
  overlay<OwnProfile, ProfileEdit>(changeProfile, (me, { changes, preview }) => ({ ...me, ...changes, ...preview })),
];

function UpdateNeedsServer({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <BarePage>
      <EmptyState icon="wifi-off" tone="warning" title={t('outbox.updateTitle')} body={t('outbox.updateBody')}>
        <Button kind="outline" icon="refresh-cw" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </BarePage>
  );
}

export function SignedInApp() {
  const stored = useStoreSelector(({ session }) => session.user);
  const me = useWithQueuedWrites(stored, PROFILE_OVERLAYS);
  const isOutdated = useStoreSelector(({ session }) => session.profileShape !== PROFILE_SHAPE);
  // Its replies keep the session's copy fresh, and end an onboarding whose profile was since made elsewhere.
  const { error, refetch } = useRead(ownProfileRead);
  useLinkWhileSignedIn(stored?.email);
  useEffect(() => startWebUpdates(), []);

  if (!me) return <OnboardingScreen />;
  if (isOutdated) return error ? <UpdateNeedsServer onRetry={refetch} /> : <Splash />;
  return (
    <MeContext value={me}>
      <MainNavigator />
    </MeContext>
  );
}
