import type { OpenRating } from '@jiu-jitsu/domain/schemas/ratings';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';

import { WaitingBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import type { Shown } from '@/store/outbox/overlays';

export function RateButton({ rating, style }: { rating: Shown<OpenRating>; style?: ViewStyle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (rating.isWaiting) return <WaitingBadge />;
  return (
    <Button
      icon="star"
      label={t('rating.action')}
      onPress={() => navigation.navigate('Rate', { id: rating.sourceId })}
      style={style}
    />
  );
}
