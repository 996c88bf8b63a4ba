import { mayVouchFor } from '@jiu-jitsu/domain/coaching';
import type { MemberBelt } from '@jiu-jitsu/domain/schemas/belts';
import type { Member } from '@jiu-jitsu/domain/schemas/members';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmBelt, memberBeltRead } from '@/api/belts';
import { useBeltName } from '@/components/Belt';
import { Button } from '@/components/Button';
import { confirm } from '@/components/ConfirmDialog';
import { IconLine } from '@/components/IconLine';
import { Row, Stack } from '@/components/Layout';
import { useMe } from '@/hooks/useMe';
import { useRead } from '@/hooks/useRead';
import { useWithQueuedWrites, useWrite } from '@/hooks/useWrite';
import { overlay } from '@/store/outbox/overlays';

import { suggestedRank } from './usePromotions';

function useMemberBelt(id: string, memberId: string) {
  const overlays = useMemo(
    () => [
      overlay(confirmBelt, (read: MemberBelt, input) =>
        input.memberId === memberId && read.account
          ? { ...read, account: { ...read.account, beltConfirmed: true } }
          : read,
      ),
    ],
    [memberId],
  );
  return useWithQueuedWrites(useRead(memberBeltRead, { id, memberId }).currentData, overlays);
}

/** For staff: the belt on a member's own profile, with Confirm and Promote where the reader's belt allows them. */
export function MemberBeltActions({ academyId: id, member }: { academyId: string; member: Member }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const me = useMe();
  const beltName = useBeltName();
  const { account, offered } = useMemberBelt(id, member.id) ?? {};
  const { run, isBusy } = useWrite(confirmBelt);
  if (member.status !== 'active') return null;

  const { id: memberId, name } = member;
  const toConfirm = account && !account.beltConfirmed && member.athleteId !== me.id ? account.belt : undefined;
  const mayConfirm = toConfirm && mayVouchFor(me.belt, toConfirm);

  async function confirmIt() {
    if (!toConfirm) return;
    const action = t('confirmation.confirm');
    const body = t('confirmation.confirmBody', { name, belt: beltName(toConfirm) });
    if (await confirm({ title: action, body, action, isHarmless: true }))
      await run({ id, memberId, name, belt: toConfirm });
  }

  return (
    <Stack gap="xs">
      {account && (
        <IconLine
          icon={account.beltConfirmed ? 'check-circle' : 'user'}
          tone={account.beltConfirmed ? 'success' : undefined}
          text={t(account.beltConfirmed ? 'confirmation.onProfileConfirmed' : 'confirmation.onProfile', {
            rank: beltName(account.belt, account.stripes),
          })}
        />
      )}
      {offered && (
        <IconLine
          icon="clock"
          tone="warning"
          text={t('offer.waiting', { rank: beltName(offered.belt, offered.stripes) })}
        />
      )}
      {toConfirm && !mayConfirm && <IconLine icon="lock" text={t('confirmation.needsHigher')} />}
      <Row gap="xs" wraps>
        {mayConfirm && (
          <Button
            kind="outline"
            icon="check-circle"
            label={t('confirmation.confirm')}
            isBusy={isBusy}
            onPress={confirmIt}
          />
        )}
        {suggestedRank(member, me) && (
          <Button
            kind="outline"
            icon="award"
            label={t('promote.one')}
            onPress={() => navigate('Promote', { id, memberId })}
          />
        )}
      </Row>
    </Stack>
  );
}
