import type { MemberFee } from '@jiu-jitsu/domain/schemas/fees';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { setPaid } from '@/api/fees';
import { Button, IconButton } from '@/components/Button';
import { Card, Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, radii, space } from '@/constants/theme';
import { useWrite } from '@/hooks/useWrite';
import { useFormat } from '@/i18n/format';
import type { Shown } from '@/store/outbox/overlays';

import { AmountAndDay, dueDayName, FEE_TONES, FeeBadges } from './FeeParts';

interface FeeRowProps {
  fee: Shown<MemberFee>;
  /** Missing for a month that can no longer change. */
  onEdit?(): void;
}

function PaidButton({ fee }: FeeRowProps) {
  const { t } = useTranslation();
  const { run } = useWrite(setPaid);
  const isPaid = fee.status === 'paid';
  return (
    <Button
      kind={isPaid ? 'text' : 'outline'}
      icon={isPaid ? 'rotate-ccw' : 'check'}
      label={t(isPaid ? 'fees.undo' : 'fees.markPaid')}
      spokenLabel={t(isPaid ? 'fees.undoFor' : 'fees.markPaidFor', { name: fee.member.displayName })}
      onPress={() => run({ fee, isPaid: !isPaid })}
      style={styles.paidButton}
    />
  );
}

function EditButton({ fee, onEdit }: FeeRowProps) {
  const { t } = useTranslation();
  return (
    onEdit && <IconButton icon="edit-2" label={t('fees.editFor', { name: fee.member.displayName })} onPress={onEdit} />
  );
}

export function FeeCard({ fee, onEdit }: FeeRowProps) {
  return (
    <Card edge={FEE_TONES[fee.status]} gap="xxs" testID="fee" style={styles.card}>
      <Row>
        <Stack gap="xxs" grows>
          <Text variant="strong">{fee.member.displayName}</Text>
          <AmountAndDay fee={fee} />
        </Stack>
        <EditButton fee={fee} onEdit={onEdit} />
      </Row>
      <Row gap="xxs" wraps style={styles.spread}>
        <FeeBadges fee={fee} />
        <PaidButton fee={fee} />
      </Row>
    </Card>
  );
}

export function FeeTableHead() {
  const { t } = useTranslation();
  return (
    <Row style={[styles.tableRow, styles.head]}>
      {(['member', 'amount', 'dueDate', 'status'] as const).map((column) => (
        <Text key={column} variant="label" style={styles[column]}>
          {t(`fees.column.${column}`)}
        </Text>
      ))}
      <Stack style={styles.actions} />
    </Row>
  );
}

export function FeeTableRow({ fee, onEdit }: FeeRowProps) {
  const format = useFormat();
  return (
    <Row testID="fee" style={styles.tableRow}>
      <Text variant="strong" style={styles.member}>
        {fee.member.displayName}
      </Text>
      <Text style={styles.amount}>{format.money(fee.amount, fee.currency)}</Text>
      <Text style={styles.dueDate}>{dueDayName(format, fee)}</Text>
      <Stack style={styles.status}>
        <FeeBadges fee={fee} />
      </Stack>
      <Row gap="xxs" style={styles.actions}>
        <PaidButton fee={fee} />
        <EditButton fee={fee} onEdit={onEdit} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, paddingHorizontal: space.md },
  spread: { justifyContent: 'space-between' },
  paidButton: { flexShrink: 1 },
  tableRow: {
    paddingHorizontal: space.sm,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  head: { paddingTop: space.xs, backgroundColor: colors.field, borderRadius: radii.sm },
  member: { flex: 5 },
  amount: { flex: 3 },
  dueDate: { flex: 2 },
  status: { flex: 4 },
  actions: { width: 208, justifyContent: 'flex-end' },
});
