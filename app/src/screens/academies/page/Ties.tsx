import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  answerHandover,
  answerMembership,
  answerTeaching,
  setFollowing,
  summaryOf,
  type TieAnswer,
} from '@/api/academies';
import type { Write } from '@/api/defineWrite';
import { WaitingBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useWrite } from '@/hooks/useWrite';
import type { Shown } from '@/store/outbox/overlays';

import { MembershipSheet } from './MembershipSheet';

interface OfferProps {
  academy: Academy;
  write: Write<TieAnswer>;
  text: string;
  detail?: string;
}

function Offer({ academy, write, text, detail }: OfferProps) {
  const { t } = useTranslation();
  const { run, isBusy } = useWrite(write);
  const answer = (isYes: boolean) => () => run({ academy: summaryOf(academy), isYes });
  return (
    <Card edge="warning" gap="xs" style={styles.offer}>
      <Text variant="strong">{text}</Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
      <Row gap="xs">
        <Button label={t('academy.accept')} disabled={isBusy} onPress={answer(true)} style={styles.button} />
        <Button
          kind="outline"
          label={t('members.decline')}
          disabled={isBusy}
          onPress={answer(false)}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

/** Joining and following, and whatever the academy has asked of the reader. Its owner has none of these. */
export function Ties({ academy }: { academy: Shown<Academy> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const following = useWrite(setFollowing);
  const [isOpen, setIsOpen] = useState(false);
  const { id, role, membership, isFollowing } = academy;
  return (
    <>
      {membership === 'offered' && (
        <Offer
          academy={academy}
          write={answerMembership}
          text={t('academy.offers.membership')}
          detail={t('academy.joinBody')}
        />
      )}
      {academy.teaching === 'asked' && (
        <Offer academy={academy} write={answerTeaching} text={t('academy.offers.teaching')} />
      )}
      {academy.isOfferedOwnership && (
        <Offer academy={academy} write={answerHandover} text={t('academy.offers.ownership')} />
      )}
      {role !== 'owner' && (
        <Row gap="xs" wraps>
          {membership === 'none' && (
            <Button
              icon="user-plus"
              label={t('academy.join')}
              onPress={() => navigation.navigate('Join', { id })}
              style={styles.button}
            />
          )}
          {(membership === 'member' || membership === 'requested') && (
            <Button
              kind="outline"
              icon={role === 'visitor' ? 'clock' : 'check'}
              label={t(role === 'visitor' ? 'academy.ties.requested' : `members.roles.${role}`)}
              onPress={() => setIsOpen(true)}
              style={styles.button}
            />
          )}
          <Button
            kind="outline"
            icon={isFollowing ? 'minus' : 'plus'}
            label={t(isFollowing ? 'academy.unfollow' : 'academy.follow')}
            onPress={() => following.run({ academy: summaryOf(academy), isFollowing: !isFollowing })}
            style={styles.button}
          />
        </Row>
      )}
      {academy.isWaiting && <WaitingBadge />}
      {isOpen && <MembershipSheet academy={academy} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  offer: { padding: space.md },
  button: { flexGrow: 1 },
});
