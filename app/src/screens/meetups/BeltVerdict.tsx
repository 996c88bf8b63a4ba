import { eligibility, isChallengeReason, type Ranked } from '@jiu-jitsu/domain/challengeRule';

import { EligibilityBadge } from '@/components/EligibilityBadge';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useMe } from '@/hooks/useMe';

import { beltSentence } from './beltSentence';

/** Whether the reader may challenge `opponent`, with each reason in words. */
export function BeltVerdict({ opponent }: { opponent: Ranked & { displayName: string } }) {
  const reasons = eligibility(useMe(), opponent, new Date()).reasons.filter(isChallengeReason);
  return (
    <Stack gap="xxs">
      <EligibilityBadge opponent={opponent} />
      {reasons.map((reason) => (
        <Text key={reason.code} variant="caption">
          {beltSentence(reason, 'from', opponent.displayName)}
        </Text>
      ))}
    </Stack>
  );
}
