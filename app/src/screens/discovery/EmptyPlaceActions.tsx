import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SERVER_URL } from '@/api/client';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { shareLink } from '@/hooks/useSharing';

/** What someone can do about a place where nobody is yet. */
export function EmptyPlaceActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xxs" wraps style={styles.row}>
      <Button kind="text" label={t('map.shareApp')} onPress={() => shareLink(SERVER_URL, t('app.name'))} />
      <Button kind="text" label={t('nearby.addAcademy')} onPress={() => navigation.navigate('NewAcademy')} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
