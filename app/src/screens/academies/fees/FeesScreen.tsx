import { changeablePeriods, FEE_STATUSES, shiftMonths, type FeeStatus } from '@jiu-jitsu/domain/fees';
import { dateAt } from '@jiu-jitsu/domain/localTime';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { MemberFee } from '@jiu-jitsu/domain/schemas/fees';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Choices } from '@/components/form/ChoiceField';
import { Stack } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useNow } from '@/hooks/useNow';
import { useUntilNext } from '@/hooks/useUntilNext';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { Stepper } from '../Stepper';
import { WithAcademy } from '../WithAcademy';
import { FeeTotals, monthName } from './FeeParts';
import { FeeCard, FeeTableHead, FeeTableRow } from './FeeRows';
import { FeeSheet } from './FeeSheet';
import { useMonthOfFees } from './useMonthOfFees';

function Fees({ academy }: { academy: Academy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { isPhone } = useBreakpoint();
  const today = dateAt(academy, useNow());
  const [thisMonth, nextMonth] = changeablePeriods(today);
  const [period, setPeriod] = useState(thisMonth);
  const [status, setStatus] = useState<FeeStatus>();
  const [edited, setEdited] = useState<MemberFee>();
  const { query, fees, totals } = useMonthOfFees({ academyId: academy.id, period, status }, today);
  const shownTotals = useUntilNext(totals, query.isFetching);
  const FeeRow = isPhone ? FeeCard : FeeTableRow;

  const header = (
    <Stack gap="sm">
      <Stepper
        label={monthName(format, period)}
        earlierLabel={t('fees.earlierMonth')}
        laterLabel={t('fees.laterMonth')}
        isAtEnd={period >= nextMonth}
        onStep={(step) => setPeriod(shiftMonths(period, step))}
      />
      {shownTotals && <FeeTotals totals={shownTotals} />}
      <Text variant="caption">{t('fees.noMoney')}</Text>
      <Choices
        label={t('fees.column.status')}
        options={[undefined, ...FEE_STATUSES].map((value) => ({ value, label: t(`fees.status.${value ?? 'all'}`) }))}
        value={status}
        onChange={setStatus}
      />
      {!isPhone && fees.length > 0 && <FeeTableHead />}
    </Stack>
  );

  return (
    <Screen
      title={t('fees.title')}
      width="wide"
      isFixed
      footer={
        <Button
          icon="user-plus"
          label={t('fees.add')}
          onPress={() => navigation.navigate('FeeEditor', { id: academy.id })}
        />
      }
    >
      <PagedList
        query={query}
        items={fees}
        header={header}
        renderRow={(fee) => <FeeRow fee={fee} onEdit={fee.period < thisMonth ? undefined : () => setEdited(fee)} />}
        empty={
          status ? (
            <EmptyState icon="filter" title={t('fees.noneWithStatus')} />
          ) : (
            <EmptyState icon="credit-card" title={t('fees.none')} body={t('fees.noneBody')} />
          )
        }
      />
      {edited && <FeeSheet fee={edited} today={today} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}

export function FeesScreen({ route }: ScreenProps<'Fees'>) {
  return (
    <WithAcademy id={route.params.id} title={useTranslation().t('fees.title')} isForOwner>
      {(academy) => <Fees academy={academy} />}
    </WithAcademy>
  );
}
