import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { useTranslation } from 'react-i18next';

import { answerMembership, summaryOf } from '@/api/academies';
import { changeMember, ownRecordRead } from '@/api/members';
import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { ListRow } from '@/components/ListRow';
import { Loaded } from '@/components/States';
import { Text } from '@/components/Text';
import { useMe } from '@/hooks/useMe';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';

import { MemberBelt } from '../members/MemberRow';
import { RecordDetails } from '../members/RecordDetails';

/** What the academy has recorded about the reader, and their ways out: withdrawing, stepping down and leaving. */
export function MembershipSheet({ academy, onClose }: { academy: Academy; onClose(): void }) {
  const { t } = useTranslation();
  const me = useMe();
  const isMember = academy.membership === 'member';
  const record = useRead(ownRecordRead, academy.id, { skip: !isMember });
  const membership = useWrite(answerMembership);
  const role = useWrite(changeMember);

  function leave(): void {
    onClose();
    void membership.run({ academy: summaryOf(academy), isYes: false });
  }
  function stepDown(): void {
    onClose();
    void role.run({ id: academy.id, memberId: me.id, name: me.displayName, fields: { role: 'student' } });
  }

  const removal = { title: academy.name, body: t('academy.leaveBody'), action: t('academy.leave'), onConfirm: leave };
  return (
    <FormSheet
      title={t('academy.membership')}
      isDirty={false}
      onClose={onClose}
      removal={isMember ? removal : undefined}
    >
      {isMember ? (
        <Loaded query={record}>
          {(own) => (
            <>
              <ListRow title={own.name} detail={t('academy.ownRecord')}>
                <MemberBelt belt={own.belt} stripes={own.stripes} />
              </ListRow>
              <RecordDetails record={own} />
            </>
          )}
        </Loaded>
      ) : (
        <>
          <Text>{t('academy.requestedBody')}</Text>
          <Button kind="outline" label={t('academy.withdraw')} onPress={leave} />
        </>
      )}
      {academy.role === 'coach' && <Button kind="outline" label={t('academy.stepDownCoach')} onPress={stepDown} />}
    </FormSheet>
  );
}
