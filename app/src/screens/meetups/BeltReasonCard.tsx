import type { BeltReason } from '@jiu-jitsu/domain/challengeRule';
import type { Side } from '@jiu-jitsu/domain/meetups';
import { useTranslation } from 'react-i18next';

import { BeltWithName } from '@/components/Belt';
import { Button } from '@/components/Button';
import { Card, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';

import { BeltLadder } from './BeltLadder';

interface BeltReasonCardProps {
  reason: BeltReason;
  /** The reader's side: `from` is the challenger. */
  side: Side;
  otherName: string;
  onInvite(): void;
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
export function BeltReasonCard({ reason, side, otherName: name, onInvite }: BeltReasonCardProps) {
  const { t } = useTranslation();
  const isChallenger = side === 'from';
  const sentences = isChallenger
    ? [t(`rule.range.${reason.challengerBelt}`), t(`rule.isBelt.${reason.opponentBelt}`, { name })]
    : [t(`rule.isBelt.${reason.challengerBelt}`, { name }), t('rule.youAreOutOfRange')];
  const you = t('meetup.you');
  return (
    <Card edge="warning" gap="sm">
      <Text variant="strong" role="alert" testID="challenge-reason">
        {sentences.join(' ')}
      </Text>
      <BeltLadder reason={reason} challengerName={isChallenger ? you : name} opponentName={isChallenger ? name : you} />
      {isChallenger && <ChallengerOffer reason={reason} name={name} />}
      <Text variant="caption">{t('rule.invitesAreOpen')}</Text>
      <Button kind="outline" icon="send" label={t('meetup.invite')} onPress={onInvite} />
    </Card>
  );
}
