import { useTranslation } from 'react-i18next';

import { athleteRead } from '@/api/athletes';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/States';
import { useMe } from '@/hooks/useMe';
import { useRead } from '@/hooks/useRead';
import type { ScreenProps } from '@/navigation/types';

import { MeetupActions } from '../meetups/MeetupActions';
import { ProfileProgress } from '../progress/ProfileProgress';
import { SafetyActions } from '../safety/SafetyActions';
import { MeScreen } from './MeScreen';
import { ProfileCard } from './ProfileCard';

function OtherAthlete({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useRead(athleteRead, id);
  const isUnavailable = query.error?.status === 404;
  return (
    <Screen title={t('nav.profile')}>
      <Loaded query={query}>
        {(athlete) => (
          <>
            <ProfileCard athlete={athlete}>
              <MeetupActions athlete={athlete} />
            </ProfileCard>
            <ProfileProgress athlete={athlete} />
          </>
        )}
      </Loaded>
      {(query.currentData || query.error) && (
        <SafetyActions athleteId={id} name={query.currentData?.displayName} isUnavailable={isUnavailable} />
      )}
    </Screen>
  );
}

export function AthleteScreen({ route }: ScreenProps<'Athlete'>) {
  return route.params.id === useMe().id ? <MeScreen /> : <OtherAthlete id={route.params.id} />;
}
