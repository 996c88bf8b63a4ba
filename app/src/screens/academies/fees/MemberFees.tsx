import { firstChangeable } from '@jiu-jitsu/domain/feeMonths';
import { changeablePeriods, shiftMonths, totalsOf } from '@jiu-jitsu/domain/fees';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { setWaived } from '@/api/fees';
import { WaitingBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Row, Stack } from '@/components/Layout';
import { ListRow, ListSection } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/States';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toasts';
import { space } from '@/constants/theme';
import { useWrite } from '@/hooks/useWrite';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { joinFacts } from '../classes/classWords';
import { useMemberName } from '../members/MemberRow';
import { WithAcademy } from '../WithAcademy';
import { PaidTick, type FeeRowProps } from './FeeRows';
import { FeeSheet } from './FeeSheet';
import { dueDayName, FEE_TONES, monthName, sumsOf } from './feeWords';
import { debtsOf, isNamedBy, monthsOf, nameFee, useFeeAccounts } from './useFeeAccounts';

const MONTHS_BACK = 2;

function MonthRow(props: FeeRowProps) {
  const { academyId, account, month } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { run } = useWrite(setWaived);
  const fee = nameFee(academyId, account, month.period);
  const title = monthName(format, month.period);
  const action = t(month.isWaived ? 'fees.unwaive' : 'fees.waive');

  async function toggleWaiver() {
    if (!(await run({ fee, isWaived: !month.isWaived })) || month.isWaived) return;
    showToast({ text: t('fees.waivedToast', { month: title }), onUndo: () => run({ fee, isWaived: false }) });
  }

  return (
    <ListRow
      title={title}
      detail={t('fees.amountDue', {
        amount: format.money(month.amount, month.currency),
        date: dueDayName(format, month),
      })}
      trailing={
        <Row gap="xxs" style={{ maxWidth: '55%' }}>
          {month.status !== 'paid' && (
            <Button
              kind="text"
              label={action}
              spokenLabel={`${action}: ${title}`}
              onPress={toggleWaiver}
              style={{ paddingHorizontal: space.xs, flexShrink: 1 }}
            />
          )}
          <PaidTick {...props} />
        </Row>
      }
    >
      <Text variant="caption" tone={FEE_TONES[month.status]}>
        {joinFacts([t(`fees.status.${month.status}`), month.isLast && t('fees.lastMonth')])}
      </Text>
    </ListRow>
  );
}

interface MemberFeesProps {
  academy: Academy;
  member: { id: string };
  /** Heads the list with the member's name, where the page does not. */
  isNamed?: boolean;
}

/** For the owner: one member's months and debts, and the way to change their fee. */
export function MemberFees({ academy, member, isNamed }: MemberFeesProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useMemberName();
  const navigation = useNavigation();
  const history = useFeeAccounts(academy, { memberId: member.id });
  const recent = useFeeAccounts(academy);
  // With no signal, the recent months that the device has for everyone serve.
  const { query, accounts, today, isWhole } = history.isWhole ? history : recent;
  const [isExpanded, setIsExpanded] = useState(false);
  const [isEditing, setIsEditing] = useState(false);
  const [thisMonth, nextMonth] = changeablePeriods(today);
  const account = accounts.find((each) => isNamedBy(each, member.id));
  const current = account && firstChangeable(account.months, thisMonth);
  const debts = account ? debtsOf(account, today) : [];
  const newest = account?.months.at(-1)?.period ?? nextMonth;
  const months = account ? monthsOf(account, newest > nextMonth ? newest : nextMonth, today).reverse() : [];
  // A debt stays listed once it is settled here, so that the mark can be seen and taken back.
  const [oldestDebt, setOldestDebt] = useState(thisMonth);
  if (debts[0] && debts[0].period < oldestDebt) setOldestDebt(debts[0].period);
  const shown = months.filter(
    ({ period }) => isExpanded || period >= oldestDebt || period >= shiftMonths(thisMonth, -MONTHS_BACK),
  );

  return (
    <Loaded query={{ ...query, currentData: account || isWhole ? true : undefined }}>
      {() => (
        <Stack gap="xs">
          {isNamed && account && (
            <Text variant="title" role="heading" aria-level={2}>
              {nameOf(account)}
            </Text>
          )}
          <ListSection title={t('fees.title')} action={account?.isWaiting && <WaitingBadge />}>
            {account &&
              shown.map((month) => (
                <MonthRow key={month.period} academyId={academy.id} account={account} month={month} />
              ))}
          </ListSection>
          {debts.length > 0 && (
            <Notice
              tone="warning"
              text={t('fees.overdueSum', { amount: sumsOf(format, totalsOf(debts), 'overdue') })}
            />
          )}
          {shown.length < months.length && (
            <Button kind="text" label={t('attendance.showMore')} onPress={() => setIsExpanded(true)} />
          )}
          {account?.status !== 'left' && current && (
            <Button kind="outline" icon="edit-2" label={t('fees.edit')} onPress={() => setIsEditing(true)} />
          )}
          {account?.status !== 'left' && (!current || account?.months.at(-1)?.isLast) && (
            <Button
              kind="outline"
              icon="plus"
              label={t('fees.add')}
              onPress={() => navigation.navigate('FeeEditor', { id: academy.id, memberId: member.id })}
            />
          )}
          {isEditing && account && current && (
            <FeeSheet
              academyId={academy.id}
              account={account}
              current={current}
              today={today}
              onClose={() => setIsEditing(false)}
            />
          )}
        </Stack>
      )}
    </Loaded>
  );
}

export function MemberFeesScreen({ route: { params } }: ScreenProps<'MemberFees'>) {
  const title = useTranslation().t('fees.change');
  return (
    <WithAcademy id={params.id} title={title} least="owner">
      {(academy) => (
        <Screen title={title} width="form">
          <MemberFees academy={academy} member={{ id: params.memberId }} isNamed />
        </Screen>
      )}
    </WithAcademy>
  );
}
