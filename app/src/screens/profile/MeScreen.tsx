import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { changeProfile, ownProfileRead } from '@/api/athletes';
import { WaitingBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useMe } from '@/hooks/useMe';
import { useRead } from '@/hooks/useRead';
import { useStoreSelector } from '@/store/hooks';

import { FollowedAcademies } from '../academies/FollowedAcademies';
import { PromotionOffers } from '../belts/PromotionOffers';
import { ProfileProgress } from '../progress/ProfileProgress';
import { ProfileCard } from './ProfileCard';

export function MeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const isWaiting = useStoreSelector(({ outbox }) =>
    outbox.some(({ kind, state }) => kind === changeProfile.kind && state === 'waiting'),
  );
  // Other people change these totals, so opening the screen asks for them again.
  useRead(ownProfileRead);

  return (
    <Screen title={t('nav.profile')}>
      <PromotionOffers />
      <ProfileCard athlete={me}>
        {isWaiting && <WaitingBadge />}
        <Button
          kind="outline"
          icon="edit-2"
          label={t('profile.edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </ProfileCard>
      <ProfileProgress athlete={me} />
      <FollowedAcademies athlete={me} />
    </Screen>
  );
}
