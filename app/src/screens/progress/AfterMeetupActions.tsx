import type { OpenRating } from '@jiu-jitsu/domain/schemas/ratings';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';

import { RateButton } from './RateButton';
import { useOpenRatings } from './useOpenRatings';
import { useSuggestedSession } from './training/useSuggestedSession';

/** What is left to do after a completed invite or challenge. All that are on screen share the same two requests. */
export function AfterMeetupActions({ sourceType, sourceId }: Pick<OpenRating, 'sourceType' | 'sourceId'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rating = useOpenRatings().ratings.find((each) => each.sourceId === sourceId);
  const suggestion = useSuggestedSession(sourceType === 'invite' ? sourceId : undefined);
  if (!rating && !suggestion) return null;

  return (
    <Row gap="xs" wraps>
      {rating && <RateButton rating={rating} />}
      {suggestion && (
        <Button
          kind="outline"
          icon="calendar"
          label={t('training.addFromInvite')}
          onPress={() => navigation.navigate('NewSession', { inviteId: sourceId })}
        />
      )}
    </Row>
  );
}
