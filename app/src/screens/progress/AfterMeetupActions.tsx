import type { OpenRating } from '@jiu-jitsu/domain/schemas/ratings';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';

import { RateButton } from './RateButton';
import { useSuggestedSession } from './training/useSuggestedSession';
import { useOpenRatings } from './useOpenRatings';

type AfterMeetupProps = Pick<OpenRating, 'sourceType' | 'sourceId'> & { style?: ViewStyle };

/** What is left to do after a completed invite or challenge. All that are on screen share the same two requests. */
export function AfterMeetupActions({ sourceType, sourceId, style }: AfterMeetupProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rating = useOpenRatings().ratings.find((each) => each.sourceId === sourceId);
  const suggestion = useSuggestedSession(sourceType === 'invite' ? sourceId : undefined);
  if (!rating && !suggestion) return null;

  return (
    <Row gap="xs" wraps style={style}>
      {rating && <RateButton rating={rating} style={styles.button} />}
      {suggestion && (
        <Button
          kind="outline"
          icon="calendar"
          label={t('training.addFromInvite')}
          onPress={() => navigation.navigate('NewSession', { inviteId: sourceId })}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
