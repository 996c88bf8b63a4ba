import { useTranslation } from 'react-i18next';

import { ownFeesRead } from '@/api/fees';
import { Card, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { PagedList, useItems } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { usePagedRead } from '@/hooks/useRead';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { AmountAndDay, FEE_TONES, FeeBadges, monthName } from './FeeParts';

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
        renderRow={(fee) => (
          <Card edge={FEE_TONES[fee.status]} gap="xxs">
            <Row wraps style={{ justifyContent: 'space-between' }}>
              <Text variant="strong">{monthName(format, fee.period)}</Text>
              <FeeBadges fee={fee} />
            </Row>
            <AmountAndDay fee={fee} />
          </Card>
        )}
        empty={<EmptyState icon="credit-card" title={t('fees.noneOwn')} />}
      />
    </Screen>
  );
}
