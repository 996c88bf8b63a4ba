import { awaitedSides, moveRefusal, type Move } from '@jiu-jitsu/domain/meetups';
import type { Meetup } from '@jiu-jitsu/domain/schemas/meetups';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { moveMeetup } from '@/api/meetups';
import { Button } from '@/components/Button';
import { confirm } from '@/components/ConfirmDialog';
import { Row } from '@/components/Layout';
import { useWrite } from '@/hooks/useWrite';

import { AfterMeetupActions } from '../progress/AfterMeetupActions';
import { resultsOf, stateOf } from './meetupState';

interface MoveButtonsProps {
  meetup: Meetup;
  /** The screen holds the sheet, since an inbox row leaves its tab the moment that a time is proposed. */
  onProposeTime(): void;
}

/** The moves that the table of transitions leaves to the reader. */
export function MoveButtons({ meetup, onProposeTime }: MoveButtonsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { run } = useWrite(moveMeetup);
  const { id, kind, side, status } = meetup;
  const may = (move: Move) => !moveRefusal(meetup, side, move);

  async function end(move: 'decline' | 'cancel') {
    const action = move === 'decline' ? t('meetup.decline') : t(`meetup.cancel.${kind}`);
    const question = { title: t(`meetup.${move}Title`), body: t('meetup.endBody'), action, dismiss: t('common.back') };
    if (await confirm(question)) await run({ meetup, move });
  }

  if (status === 'completed') return <AfterMeetupActions sourceType={kind} sourceId={id} />;
  if (meetup.kind === 'challenge' && may('result')) {
    return (
      <Button
        kind={awaitedSides(stateOf(meetup)).includes(side) ? 'filled' : 'outline'}
        icon="award"
        label={t(resultsOf(meetup).own ? 'result.amend' : 'result.enter')}
        onPress={() => navigation.navigate('ChallengeResult', { id })}
      />
    );
  }
  if (!may('accept') && !may('cancel')) return null;
  return (
    <Row gap="xs" wraps>
      {may('accept') && (
        <Button
          icon="check"
          label={t('meetup.accept')}
          disabled={meetup.kind === 'challenge' && meetup.reasons.length > 0}
          onPress={() => run({ meetup, move: 'accept' })}
          style={styles.button}
        />
      )}
      {may('decline') && (
        <Button kind="outline" label={t('meetup.decline')} onPress={() => end('decline')} style={styles.button} />
      )}
      {may('reschedule') && (
        <Button kind="outline" label={t('meetup.proposeTime')} onPress={onProposeTime} style={styles.button} />
      )}
      {may('cancel') && (
        <Button kind="danger" label={t(`meetup.cancel.${kind}`)} onPress={() => end('cancel')} style={styles.button} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
