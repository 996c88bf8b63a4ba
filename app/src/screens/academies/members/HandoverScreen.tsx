import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { Member } from '@jiu-jitsu/domain/schemas/members';
import { useTranslation } from 'react-i18next';

import { answerHandover, offerAcademy, summaryOf } from '@/api/academies';
import { Button } from '@/components/Button';
import { confirm } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/types';

import { WithAcademy } from '../WithAcademy';
import { mayLead } from './MemberActions';
import { MemberPicker } from './MemberPicker';
import { MemberRow } from './MemberRow';

function Handover({ academy }: { academy: Academy }) {
  const { t } = useTranslation();
  const offer = useWrite(offerAcademy);
  const withdrawal = useWrite(answerHandover);
  const summary = summaryOf(academy);

  async function offerTo({ id, name }: Member): Promise<void> {
    const question = { title: name, body: t('academy.handover.body'), action: t('academy.handover.title') };
    if (await confirm(question)) await offer.run({ academy: summary, memberId: id });
  }

  return (
    <Screen title={t('academy.handover.title')} width="form">
      <Text variant="heading">{academy.name}</Text>
      <Text>{t('academy.handover.body')}</Text>
      {academy.nextOwner ? (
        <>
          <Notice
            tone="warning"
            icon="clock"
            text={t('academy.handover.waiting', { name: academy.nextOwner.displayName })}
          />
          <Button
            kind="outline"
            label={t('academy.withdraw')}
            isBusy={withdrawal.isBusy}
            onPress={() => withdrawal.run({ academy: summary, isYes: false })}
          />
        </>
      ) : (
        <MemberPicker
          academyId={academy.id}
          isEligible={mayLead}
          emptyText={t('errors.adult_member_needed')}
          renderRow={(member) => <MemberRow member={member} onPress={() => offerTo(member)} />}
        />
      )}
    </Screen>
  );
}

export function HandoverScreen({ route }: ScreenProps<'Handover'>) {
  return (
    <WithAcademy id={route.params.id} title={useTranslation().t('academy.handover.title')} least="owner">
      {(academy) => <Handover academy={academy} />}
    </WithAcademy>
  );
}
