import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ownFeesRead } from '@/api/fees';
import { Badge } from '@/components/Badge';
import { Divider, ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { PagedList, useItems } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { usePagedRead } from '@/hooks/useRead';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { joinFacts } from '../classes/classWords';
import { dueDayName, FEE_TONES, monthName } from './feeWords';

export function OwnFeesScreen({ route }: ScreenProps<'OwnFees'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = usePagedRead(ownFeesRead, route.params.id);
  return (
    <Screen title={t('fees.own')} width="form" isFixed>
      <PagedList
        query={query}
        items={useItems(query)}
        header={<Notice text={t('fees.noMoney')} />}
        ItemSeparatorComponent={Divider}
        renderRow={(fee) => (
          <ListRow
            title={monthName(format, fee.period)}
            detail={joinFacts([
              t('fees.amountDue', { amount: format.money(fee.amount, fee.currency), date: dueDayName(format, fee) }),
              fee.isLast && t('fees.lastMonth'),
            ])}
            aside={
              <View>
                <Badge tone={FEE_TONES[fee.status]} label={t(`fees.status.${fee.status}`)} />
              </View>
            }
          />
        )}
        empty={<EmptyState icon="credit-card" title={t('fees.noneOwn')} />}
      />
    </Screen>
  );
}
