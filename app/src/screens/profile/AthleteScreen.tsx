import { useTranslation } from 'react-i18next';

import { useAthleteQuery } from '@/api/athletes';
import { asFailure } from '@/api/failure';
import { Screen } from '@/components/Screen';
import { EmptyState, Loaded } from '@/components/States';
import { useIsBlocked } from '@/hooks/useIsBlocked';
import { useMe } from '@/hooks/useMe';
import type { ScreenProps } from '@/navigation/types';

import { FollowedAcademies } from '../academies/FollowedAcademies';
import { MeetupActions } from '../meetups/MeetupActions';
import { ProfileProgress } from '../progress/ProfileProgress';
import { SafetyActions } from '../safety/SafetyActions';
import { MeScreen } from './MeScreen';
import { ProfileCard } from './ProfileCard';

function OtherAthlete({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useAthleteQuery(id);
  const isUnavailable = useIsBlocked()(id) || asFailure(query.error)?.status === 404;
  return (
    <Screen title={t('nav.profile')}>
      {isUnavailable ? (
        <EmptyState icon="slash" title={t('common.notAvailable')} />
      ) : (
        <Loaded query={query}>
          {(athlete) => (
            <>
              <ProfileCard athlete={athlete}>
                <MeetupActions athlete={athlete} />
              </ProfileCard>
              <ProfileProgress athlete={athlete} />
              <FollowedAcademies athlete={athlete} />
            </>
          )}
        </Loaded>
      )}
      {(isUnavailable || !query.isLoading) && (
        <SafetyActions athleteId={id} name={isUnavailable ? undefined : query.currentData?.displayName} />
      )}
    </Screen>
  );
}

export function AthleteScreen({ route }: ScreenProps<'Athlete'>) {
  return route.params.id === useMe().id ? <MeScreen /> : <OtherAthlete id={route.params.id} />;
}
