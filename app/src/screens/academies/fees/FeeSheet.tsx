import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import { shiftMonths } from '@jiu-jitsu/domain/fees';
import type { MemberFee } from '@jiu-jitsu/domain/schemas/fees';
import { useTranslation } from 'react-i18next';

import { endFee } from '@/api/fees';
import { FormFooter } from '@/components/form/FormFooter';
import { FormSheet } from '@/components/FormSheet';
import { useWrite } from '@/hooks/useWrite';
import { useFormat } from '@/i18n/format';

import { FeeFields } from './FeeFields';
import { monthName } from './FeeParts';
import { useFeeForm } from './useFeeForm';

interface FeeSheetProps {
  fee: MemberFee;
  today: CalendarDate;
  onClose(): void;
}

/** Changes or ends one member's fee. */
export function FeeSheet({ fee, today, onClose }: FeeSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const ending = useWrite(endFee);
  const firstUnpaid = fee.status === 'paid' ? shiftMonths(fee.period, 1) : fee.period;
  const start = { ...fee, from: firstUnpaid, members: [fee.member] };
  const { form, periods, save, isBusy } = useFeeForm(fee.academyId, today, start);
  const name = fee.member.displayName;
  const { from } = form.values;
  const removal = {
    title: t('fees.endTitle', { name }),
    body: t('fees.endBody', { month: monthName(format, from === fee.period ? firstUnpaid : from) }),
    action: t('fees.end'),
    onConfirm() {
      onClose();
      void ending.run({ fee, from });
    },
  };

  return (
    <FormSheet title={name} isDirty={form.isDirty} onClose={onClose} removal={removal}>
      <FeeFields form={form} periods={periods} />
      <FormFooter failure={form.failure} isBusy={isBusy} onPress={async () => (await save()) && onClose()} />
    </FormSheet>
  );
}
