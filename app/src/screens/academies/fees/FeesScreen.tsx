import { changeablePeriods, PERIOD_PATTERN, shiftMonths, totalsOf, type Period } from '@jiu-jitsu/domain/fees';
import { dateAt } from '@jiu-jitsu/domain/localTime';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { feesFile } from '@/api/fees';
import { Button, IconButton } from '@/components/Button';
import { SearchField } from '@/components/form/SearchField';
import { Row, Stack } from '@/components/Layout';
import { Divider } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { radii, space, tones } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useNow } from '@/hooks/useNow';
import { useSettledText } from '@/hooks/useSettledText';
import { useSaveFile } from '@/hooks/useSharing';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { useMatchingMembers } from '../members/useRoster';
import { Stepper } from '../Stepper';
import { WithAcademy } from '../WithAcademy';
import { AccountRow } from './FeeRows';
import { FEE_TONES, monthName, sumsOf } from './feeWords';
import { monthsOf, useFeeAccounts, type RatedMonth } from './useFeeAccounts';

const STATUSES = ['paid', 'due', 'overdue'] as const;

/** The month's sums. What is overdue includes the debts of earlier months. */
function Totals({ months, period }: { months: RatedMonth[]; period: Period }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useBreakpoint();
  const totals = totalsOf(months);
  const earlier = totalsOf(months.filter((month) => month.period < period));
  return (
    <Stack gap="xxs" testID="fee-totals">
      <Row gap="xxs" wraps style={styles.tiles}>
        {STATUSES.map((status) => (
          <Stack key={status} accessible style={[styles.tile, { backgroundColor: tones[FEE_TONES[status]].tint }]}>
            <Text variant="label" tone={FEE_TONES[status]}>
              {t(`fees.status.${status}`)}
            </Text>
            <Text variant={isPhone ? 'action' : 'heading'} tone={FEE_TONES[status]}>
              {sumsOf(format, totals, status)}
            </Text>
          </Stack>
        ))}
      </Row>
      {earlier.length > 0 && (
        <Text variant="caption">{t('fees.earlierDebts', { amount: sumsOf(format, earlier, 'overdue') })}</Text>
      )}
    </Stack>
  );
}

function Fees({ academy, params }: { academy: Academy; params: ScreenProps<'Fees'>['route']['params'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Fees'>['navigation']>();
  const format = useFormat();
  const typing = useSettledText();
  const { saveFile, isBusy } = useSaveFile();
  const [thisMonth, nextMonth] = changeablePeriods(dateAt(academy, useNow()));
  const period = params.period?.match(PERIOD_PATTERN) && params.period <= nextMonth ? params.period : thisMonth;
  const status = STATUSES.find((each) => each === params.status);
  const { query, accounts, today, isWhole } = useFeeAccounts(academy, { period });

  const owed = useMemo(
    () =>
      accounts.map((account) => ({
        ...account,
        account,
        months: monthsOf(account, period, today).filter(
          (month) => month.period === period || month.status === 'overdue',
        ),
      })),
    [accounts, period, today],
  );
  const counted = owed.flatMap(({ months }) => months);
  const isListed = (month: RatedMonth) => (status ? month.status === status : month.period === period);
  const rows = useMatchingMembers(academy.id, owed, typing.settled)
    .map((row) => ({ ...row, months: row.months.filter(isListed) }))
    .filter(({ months }) => months.length > 0);

  const download = () =>
    saveFile({
      request: feesFile(academy.id, period),
      name: `fees-${period}.csv`,
      type: 'text/csv',
      webPath: `/academies/${academy.id}/fees?period=${period}`,
    });

  const header = (
    <Stack gap="sm">
      <Stepper
        label={monthName(format, period)}
        earlierLabel={t('fees.earlierMonth')}
        laterLabel={t('fees.laterMonth')}
        isAtEnd={period >= nextMonth}
        onStep={(step) => navigation.setParams({ period: shiftMonths(period, step) })}
      />
      {isWhole && counted.length > 0 && <Totals months={counted} period={period} />}
      <SegmentedControl
        label={t('fees.filter')}
        options={[undefined, ...STATUSES].map((value) => ({ value, label: t(`fees.status.${value ?? 'all'}`) }))}
        value={status}
        onChange={(chosen) => navigation.setParams({ status: chosen })}
      />
      <SearchField typing={typing} label={t('attendance.find')} />
    </Stack>
  );

  return (
    <Screen
      title={t('fees.title')}
      isFixed
      footer={
        <Row gap="xs">
          <Button
            icon="plus"
            label={t('fees.add')}
            onPress={() => navigation.navigate('FeeEditor', { id: academy.id })}
            style={styles.add}
          />
          <IconButton icon="download" label={t('fees.export')} disabled={isBusy} onPress={download} />
        </Row>
      }
    >
      <PagedList
        query={query}
        items={rows}
        header={header}
        ItemSeparatorComponent={Divider}
        renderRow={({ account, months }) => (
          <AccountRow
            academyId={academy.id}
            account={account}
            months={months}
            period={period}
            onOpen={() => navigation.navigate('MemberFees', { id: academy.id, memberId: account.id })}
          />
        )}
        empty={
          status || typing.settled ? (
            <EmptyState icon="filter" title={t('fees.noMatch')} />
          ) : (
            <EmptyState icon="credit-card" title={t('fees.none')} body={`${t('fees.noneBody')} ${t('fees.noMoney')}`} />
          )
        }
      />
    </Screen>
  );
}

export function FeesScreen({ route: { params } }: ScreenProps<'Fees'>) {
  return (
    <WithAcademy id={params.id} title={useTranslation().t('fees.title')} least="owner">
      {(academy) => <Fees academy={academy} params={params} />}
    </WithAcademy>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, minWidth: '30%', maxWidth: '100%', gap: 0, padding: space.xs, borderRadius: radii.sm },
  add: { flexGrow: 1, flexShrink: 1 },
});
