import type { Challenge, Result } from '@jiu-jitsu/domain/schemas/meetups';
import { useTranslation } from 'react-i18next';

import { Card, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { methodName } from '@/i18n/methodName';

import { resultsOf } from './meetupState';

/** The results that the two have given so far. */
export function Claims({ challenge }: { challenge: Challenge }) {
  const { t } = useTranslation();
  const { own, theirs } = resultsOf(challenge);
  const name = challenge.other?.displayName ?? t('record.deletedAthlete');
  if (!own && !theirs) return null;

  function claim(label: string, { verdict, method, note }: Result) {
    const winner = verdict === challenge.side ? 'youWon' : 'theyWon';
    const outcome = t(`result.${verdict === 'draw' || verdict === 'not_held' ? verdict : winner}`, { name });
    return (
      <Stack gap="xxs">
        <Text variant="label">{label}</Text>
        <Text variant="strong">{[outcome, methodName(method)].filter(Boolean).join(' · ')}</Text>
        {note ? <Text>{note}</Text> : null}
      </Stack>
    );
  }
  return (
    <Card gap="sm">
      {own && claim(t('result.yours'), own)}
      {theirs && claim(t('result.theirs', { name }), theirs)}
    </Card>
  );
}
