import { isBeltReason, type BeltReason, type ChallengeReason } from '@jiu-jitsu/domain/challengeRule';
import type { Side } from '@jiu-jitsu/domain/meetups';
import { HOLD_DAYS } from '@jiu-jitsu/domain/rankChange';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BeltWithName } from '@/components/Belt';
import { Button } from '@/components/Button';
import { Card, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';

import { BeltLadder } from './BeltLadder';
import { beltSentence } from './beltSentence';

interface BeltReasonCardProps {
  reason: ChallengeReason;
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

/** Where the two stand, and what would open the challenge. */
function ReasonDetails({ reason, side, otherName: name }: Omit<BeltReasonCardProps, 'children'>) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isChallenger = side === 'from';
  const you = t('meetup.you');
  if (isBeltReason(reason)) {
    return (
      <>
        <BeltLadder
          reason={reason}
          challengerName={isChallenger ? you : name}
          opponentName={isChallenger ? name : you}
        />
        {isChallenger && <ChallengerOffer reason={reason} name={name} />}
      </>
    );
  }
  if (reason.code === 'belt_recently_lowered') return <Text>{t('rule.whyHeld', { days: HOLD_DAYS })}</Text>;
  if (reason.code === 'not_taking_challenges') return null;
  return (
    <>
      <Text>{t('confirmation.howToAsk')}</Text>
      <Button kind="outline" icon="home" label={t('rule.findAcademy')} onPress={() => navigate('Academies')} />
    </>
  );
}

/** Why the rule closes a challenge, and what is open to the two instead. */
export function BeltReasonCard({ children, ...props }: BeltReasonCardProps) {
  const { t } = useTranslation();
  const { reason, side, otherName } = props;
  return (
    <Card edge="warning" gap="sm">
      <Text variant="strong" role="alert" testID="challenge-reason">
        {beltSentence(reason, side, otherName)}
      </Text>
      <ReasonDetails {...props} />
      <Text variant="caption">{t(isBeltReason(reason) ? 'rule.invitesAreOpen' : 'rule.canStillInvite')}</Text>
      {children}
    </Card>
  );
}
