import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { changeProfile, ownProfileRead } from '@/api/athletes';
import { WaitingBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { useMe } from '@/hooks/useMe';
import { useRead } from '@/hooks/useRead';
import { useStoreSelector } from '@/store/hooks';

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
        <Row gap="xs" wraps>
          <Button
            icon="plus"
            label={t('training.add')}
            onPress={() => navigation.navigate('NewSession')}
            style={styles.action}
          />
          <Button
            kind="outline"
            label={t('profile.edit')}
            onPress={() => navigation.navigate('EditProfile')}
            style={styles.action}
          />
        </Row>
      </ProfileCard>
      <ProfileProgress athlete={me} />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
