import { changeAfter } from '@jiu-jitsu/domain/feeMonths';
import { dueDate, shiftMonths, totalsOf, type Period } from '@jiu-jitsu/domain/fees';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { setPaid } from '@/api/fees';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { showFailure, showToast } from '@/components/Toasts';
import { Touchable } from '@/components/Touchable';
import { colors, radii, space, tones, TOUCH_SIZE } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useWrite } from '@/hooks/useWrite';
import { useFormat } from '@/i18n/format';

import { joinFacts } from '../classes/classWords';
import { useMemberName } from '../members/MemberRow';
import { dueDayName, FEE_TONES, monthName, sumsOf } from './feeWords';
import { nameFee, type Account, type RatedMonth } from './useFeeAccounts';

export interface FeeRowProps {
  academyId: string;
  account: Account;
  month: RatedMonth;
}

/** Marks a month paid, with Undo, or takes the mark back. */
export function PaidTick({ academyId, account, month }: FeeRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useMemberName()(account);
  const { submit, run } = useWrite(setPaid);
  const isPaid = month.status === 'paid';
  const fee = nameFee(academyId, account, month.period);
  const words = { name, month: monthName(format, month.period) };

  async function markPaid() {
    showToast({ text: t('fees.paidToast', words), tone: 'success', onUndo: () => run({ fee, isPaid: false }) });
    const outcome = await submit({ fee, isPaid: true });
    if (outcome.state === 'refused') showFailure(outcome.failure);
  }

  return (
    <Touchable
      aria-label={t(isPaid ? 'fees.undoFor' : 'fees.markPaidFor', words)}
      testID={isPaid ? 'fee-mark-unpaid' : 'fee-mark-paid'}
      onPress={isPaid ? () => run({ fee, isPaid: false }) : markPaid}
      style={styles.tick}
    >
      <View style={[styles.ring, isPaid && styles.paid]}>
        <Icon name="check" size={18} color={isPaid ? colors.onFill : colors.fieldLine} />
      </View>
    </Touchable>
  );
}

interface FeeLineProps extends FeeRowProps {
  title: string;
  onOpen(): void;
  /** The month that the list is of. A debt from another is dated with its year. */
  period: Period;
}

function FeeLine({ title, onOpen, period, ...props }: FeeLineProps) {
  const { account, month } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useBreakpoint();
  const planned = month.period === period && !month.isLast && changeAfter(account.months, period);
  const facts = joinFacts([
    t(`fees.status.${month.status}`),
    !month.paidAt &&
      !month.isWaived &&
      (month.period === period ? dueDayName(format, month) : format.date(dueDate(month.period, month.dueDay))),
    month.isLast && t('fees.lastMonth'),
    planned &&
      planned.period === shiftMonths(period, 1) &&
      planned.amount !== month.amount &&
      t('fees.planned', {
        amount: format.money(planned.amount, planned.currency),
        month: monthName(format, planned.period),
      }),
    account.isWaiting && t('outbox.waiting'),
  ]);
  return (
    <Row gap="xxs" testID="fee">
      <Touchable onPress={onOpen} style={styles.line}>
        <Stack grows style={isPhone ? styles.stacked : styles.columns}>
          <Text variant="strong" numberOfLines={1} style={!isPhone && styles.column}>
            {title}
          </Text>
          <Text variant="caption" tone={FEE_TONES[month.status]} style={!isPhone && styles.column}>
            {facts}
          </Text>
        </Stack>
        <Text variant="strong" style={[styles.amount, !isPhone && styles.wideAmount, month.isWaived && styles.waived]}>
          {format.money(month.amount, month.currency)}
        </Text>
      </Touchable>
      <PaidTick {...props} />
    </Row>
  );
}

interface AccountRowProps extends Omit<FeeLineProps, 'month' | 'title'> {
  months: RatedMonth[];
}

/** A member's line for one month, or their debts of several under their total. */
export function AccountRow({ months, ...props }: AccountRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useMemberName()(props.account);
  const [first] = months;
  if (first && months.length === 1) return <FeeLine {...props} month={first} title={name} />;
  return (
    <View role="group" aria-label={name}>
      <Row wraps style={styles.debtor}>
        <Text variant="strong">{name}</Text>
        <Text variant="strong" tone="danger">
          {t('fees.owes', { amount: sumsOf(format, totalsOf(months), 'overdue') })}
        </Text>
      </Row>
      <View style={styles.debts}>
        {months.map((month) => (
          <FeeLine
            key={month.period}
            {...props}

            month={month}
            title={monthName(format, month.period)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: space.xs, borderRadius: radii.sm },
  stacked: { gap: 0, paddingVertical: space.xxs },
  columns: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  amount: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  wideAmount: { minWidth: 140, textAlign: 'right' },
  waived: { textDecorationLine: 'line-through', color: colors.muted },
  tick: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  ring: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.fieldLine,
  },
  paid: { backgroundColor: tones.success.solid, borderColor: tones.success.solid },
  debtor: { justifyContent: 'space-between', paddingTop: space.sm },
  debts: {
    marginVertical: space.xxs,
    paddingStart: space.sm,
    borderStartWidth: 3,
    borderStartColor: tones.danger.tint,
  },
});
