import type { OwnProfile } from '@jiu-jitsu/domain/schemas/athletes';

import { changeProfile, ownProfileRead, type ProfileEdit } from '@/api/athletes';
import { MeContext } from '@/hooks/useMe';
import { useRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { useStoreSelector } from '@/store/hooks';
import { overlay } from '@/store/outbox/overlays';

import { MainNavigator } from './MainNavigator';

const PROFILE_OVERLAYS = [
  overlay<OwnProfile, ProfileEdit>(changeProfile, (me, { changes, preview }) => ({ ...me, ...changes, ...preview })),
];

export function SignedInApp() {
  const stored = useStoreSelector(({ session }) => session.user);
  const me = useWithQueuedWrites(stored, PROFILE_OVERLAYS);
  // Its replies keep the session's copy fresh.
  useRead(ownProfileRead, undefined, { skip: !stored });

  if (!me) return <OnboardingScreen />;
  return (
    <MeContext value={me}>
      <MainNavigator />
    </MeContext>
  );
}
