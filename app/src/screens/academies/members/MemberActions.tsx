import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { Member, MemberChanges } from '@jiu-jitsu/domain/schemas/members';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changeMember, mergeMembers } from '@/api/members';
import { confirm } from '@/components/ConfirmDialog';
import { ToggleField } from '@/components/form/ToggleField';
import { Stack } from '@/components/Layout';
import { ListRow, ListSection } from '@/components/ListRow';
import { Sheet } from '@/components/Overlay';
import { useWrite } from '@/hooks/useWrite';

import { MemberPicker } from './MemberPicker';
import { MemberRow, useMemberName, useTellingDetails } from './MemberRow';
import type { OpenedMember } from './WithMember';

/** Only an adult who has joined in the app can coach, or take the academy over. */
export const mayLead = ({ athleteId, isOffer, isChild, status, role }: Member) =>
  athleteId !== null && !isOffer && !isChild && status === 'active' && role !== 'owner';

/** What staff can do to a record, beyond editing it. */
export function MemberActions({ academy, member }: { academy: Academy; member: OpenedMember }) {
  const { t } = useTranslation();
  const nameOf = useMemberName();
  const detailsOf = useTellingDetails();
  const change = useWrite(changeMember);
  const merge = useWrite(mergeMembers);
  const [isMerging, setIsMerging] = useState(false);
  const name = nameOf(member);
  const key = { id: academy.id, memberId: member.id, name };
  const isOwner = academy.role === 'owner';
  const mayRemove = member.role === 'student' || (isOwner && member.role === 'coach');
  const save = (fields: MemberChanges) => change.run({ ...key, fields });

  async function askAndSave(what: 'markLeft' | 'unlink', fields: MemberChanges): Promise<void> {
    if (await confirm({ title: name, body: t(`members.${what}Body`), action: t(`members.${what}`) }))
      await save(fields);
  }

  async function mergeWith(other: Member): Promise<void> {
    setIsMerging(false);
    const body = t('members.mergeBody', { name, other: nameOf(other) });
    if (await confirm({ title: t('members.merge'), body, action: t('members.mergeAction') })) {
      await merge.run({ ...key, otherId: other.id });
    }
  }

  return (
    <Stack gap="xs">
      {isOwner && (mayLead(member) || member.role === 'coach') && (
        <ToggleField
          label={t('members.roles.coach')}
          hint={t('members.coachHint')}
          value={member.role === 'coach'}
          onChange={(isCoach) => save({ role: isCoach ? 'coach' : 'student' })}
        />
      )}
      <ListSection>
        {isOwner && <ListRow icon="git-merge" title={t('members.merge')} onPress={() => setIsMerging(true)} />}
        {mayRemove && member.canUnlink && (
          <ListRow
            icon="user-x"
            title={t('members.unlink')}
            onPress={() => askAndSave('unlink', { athleteId: null })}
          />
        )}
        {member.status !== 'active' && (
          <ListRow icon="rotate-ccw" title={t('members.restore')} onPress={() => save({ status: 'active' })} />
        )}
        {mayRemove && member.status === 'active' && (
          <ListRow
            icon="log-out"
            tone="danger"
            title={t('members.markLeft')}
            onPress={() => askAndSave('markLeft', { status: 'left' })}
          />
        )}
      </ListSection>
      {isMerging && (
        <Sheet title={t('members.merge')} onClose={() => setIsMerging(false)}>
          <MemberPicker
            academyId={academy.id}
            isEligible={(other) => other.id !== member.id && !(other.athleteId && member.athleteId)}
            emptyText={t('members.noMatch')}
            renderRow={(other) => (
              <MemberRow member={other} detail={detailsOf(other)} onPress={() => mergeWith(other)} />
            )}
          />
        </Sheet>
      )}
    </Stack>
  );
}
