import { FEE_STATUSES, type Period } from '@jiu-jitsu/domain/fees';
import type { Fee, FeeTotal } from '@jiu-jitsu/domain/schemas/fees';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, WaitingBadge } from '@/components/Badge';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { radii, space, tones } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat, type Format } from '@/i18n/format';
import type { Shown } from '@/store/outbox/overlays';

export const FEE_TONES = { paid: 'success', due: 'warning', overdue: 'danger' } as const;

export const monthName = (format: Format, period: Period) =>
  format.date(`${period}-01`, { month: 'long', year: 'numeric' });
export const dueDayName = (format: Format, { dueDate }: Fee) =>
  format.date(dueDate, { day: 'numeric', month: 'short' });

export function FeeBadges({ fee }: { fee: Shown<Fee> }) {
  const { t } = useTranslation();
  return (
    <Row gap="xxs" wraps>
      <Badge tone={FEE_TONES[fee.status]} label={t(`fees.status.${fee.status}`)} />
      {fee.isLast && <Badge label={t('fees.lastMonth')} />}
      {fee.isWaiting && <WaitingBadge />}
    </Row>
  );
}

export function AmountAndDay({ fee }: { fee: Fee }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Text>
      {t('fees.amountDue', { amount: format.money(fee.amount, fee.currency), date: dueDayName(format, fee) })}
    </Text>
  );
}

export function FeeTotals({ totals }: { totals: FeeTotal[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  // Side by side on a phone, a month's sums would break in the middle of a number.
  const { isPhone } = useBreakpoint();
  return totals.length === 0 ? null : (
    <Stack gap={isPhone ? 'xxs' : 'xs'} testID="fee-totals" style={!isPhone && styles.sideBySide}>
      {FEE_STATUSES.map((status) => {
        const tone = FEE_TONES[status];
        return (
          <Row key={status} grows={!isPhone} accessible style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
            <Text variant="label" tone={tone}>
              {t(`fees.status.${status}`)}
            </Text>
            <Stack gap="xxs" style={styles.sums}>
              {totals.map((total) => (
                <Text key={total.currency} variant={isPhone ? 'action' : 'heading'} tone={tone}>
                  {format.money(total[status], total.currency)}
                </Text>
              ))}
            </Stack>
          </Row>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  tile: {
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.sm,
  },
  sums: { alignItems: 'flex-end' },
});
