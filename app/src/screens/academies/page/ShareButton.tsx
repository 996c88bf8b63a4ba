import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SERVER_URL } from '@/api/client';
import { IconButton } from '@/components/Button';
import { colors, space } from '@/constants/theme';
import { shareLink } from '@/hooks/useSharing';

/** Stands in the corner of the academy's cover. */
export function ShareButton({ academy: { id, name } }: { academy: Pick<Academy, 'id' | 'name'> }) {
  return (
    <IconButton
      icon="share-2"
      label={useTranslation().t('publicPage.share')}
      onPress={() => shareLink(`${SERVER_URL}/academies/${id}`, name)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: space.xs, end: space.xs, backgroundColor: colors.page },
});
