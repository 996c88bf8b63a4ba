import type { BeltReason } from '@jiu-jitsu/domain/challengeRule';
import type { Side } from '@jiu-jitsu/domain/meetups';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BeltWithName } from '@/components/Belt';
import { Card, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';

import { BeltLadder } from './BeltLadder';
import { beltSentence } from './beltSentence';

interface BeltReasonCardProps {
  reason: BeltReason;
  /** The reader's side: `from` is the challenger. */
  side: Side;
  otherName: string;
  children?: ReactNode;
}

function ChallengerOffer({ reason, name }: { reason: BeltReason; name: string }) {
  const { t } = useTranslation();
  if (reason.code === 'belt_too_far_below') {
    return <Text>{t(reason.opponentMayChallenge ? 'rule.theyMay' : 'rule.theyMayNot', { name })}</Text>;
  }
  return (
    <Stack gap="xs" testID="unlocking-belt">
      <Text>{t('rule.unlocks', { name })}</Text>
      <BeltWithName belt={reason.unlockedAtBelt} />
    </Stack>
  );
}

/** Why the belts rule a challenge out, where the two stand, and what is open to them instead. */
export function BeltReasonCard({ reason, side, otherName: name, children }: BeltReasonCardProps) {
  const { t } = useTranslation();
  const isChallenger = side === 'from';
  const you = t('meetup.you');
  return (
    <Card edge="warning" gap="sm">
      <Text variant="strong" role="alert" testID="challenge-reason">
        {beltSentence(reason, side, name)}
      </Text>
      <BeltLadder reason={reason} challengerName={isChallenger ? you : name} opponentName={isChallenger ? name : you} />
      {isChallenger && <ChallengerOffer reason={reason} name={name} />}
      <Text variant="caption">{t('rule.invitesAreOpen')}</Text>
      {children}
    </Card>
  );
}
