import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import { shiftMonths } from '@jiu-jitsu/domain/fees';
import type { MemberFee } from '@jiu-jitsu/domain/schemas/fees';
import { useTranslation } from 'react-i18next';

import { endFee } from '@/api/fees';
import { Button } from '@/components/Button';
import { confirm } from '@/components/ConfirmDialog';
import { FailureNotice } from '@/components/Notice';
import { Sheet } from '@/components/Overlay';
import { useWrite } from '@/hooks/useWrite';
import { useFormat } from '@/i18n/format';
import { sleep } from '@/utils/timing';

import { FeeFields } from './FeeFields';
import { monthName } from './FeeParts';
import { useFeeForm } from './useFeeForm';

// iOS shows one modal at a time, so the confirmation waits for the sheet to go.
const SHEET_FADE_MS = 350;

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

  async function end() {
    const { from } = form.values;
    onClose();
    await sleep(SHEET_FADE_MS);
    const body = t('fees.endBody', { month: monthName(format, from === fee.period ? firstUnpaid : from) });
    if (await confirm({ title: t('fees.endTitle', { name }), body, action: t('fees.end') })) {
      await ending.run({ fee, from });
    }
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <FeeFields form={form} periods={periods} />
      <FailureNotice failure={form.failure} />
      <Button label={t('common.save')} isBusy={isBusy} onPress={async () => (await save()) && onClose()} />
      <Button kind="danger" label={t('fees.end')} onPress={end} />
    </Sheet>
  );
}
