import { useTranslation } from 'react-i18next';

import { useOwnFeesInfiniteQuery } from '@/api/fees';
import { Card } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { PagedList, useItems } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { AmountAndDay, FEE_TONES, FeeBadges, monthName } from './FeeParts';

export function OwnFeesScreen({ route }: ScreenProps<'OwnFees'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useOwnFeesInfiniteQuery(route.params.id);
  return (
    <Screen title={t('fees.own')} width="form" isFixed>
      <PagedList
        query={query}
        items={useItems(query)}
        header={<Notice text={t('fees.noMoney')} />}
        renderRow={(fee) => (
          <Card title={monthName(format, fee.period)} edge={FEE_TONES[fee.status]} gap="xs">
            <AmountAndDay fee={fee} />
            <FeeBadges fee={fee} />
          </Card>
        )}
        empty={<EmptyState icon="credit-card" title={t('fees.noneOwn')} />}
      />
    </Screen>
  );
}
