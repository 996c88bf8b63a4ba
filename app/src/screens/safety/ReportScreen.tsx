import { checkText } from '@jiu-jitsu/domain/problems';
import { REPORT_REASON } from '@jiu-jitsu/domain/reports';
import { useTranslation } from 'react-i18next';

import { athleteRead } from '@/api/athletes';
import { reportPerson } from '@/api/safety';
import { AthleteRow } from '@/components/AthleteRow';
import { FormFooter } from '@/components/form/FormFooter';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toasts';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/types';

import { useBlock, useOwnBlock } from './useBlock';

export function ReportScreen({ route: { params } }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const { submit, isBusy, draft } = useWrite(reportPerson, params.draft);
  const form = useForm({ reason: draft?.reason ?? '', blocksToo: false });
  const leave = useLeaveGuard(form.values.reason.trim() !== '');
  const block = useBlock();
  const profile = useRead(athleteRead, params.id);
  const athlete = profile.currentData;
  const { blocked } = useOwnBlock(params.id, profile.error?.status === 404);

  async function send(): Promise<void> {
    const { reason, blocksToo } = form.values;
    if (!form.check({ reason: checkText(reason, REPORT_REASON) })) return;
    const outcome = await submit({ targetId: params.id, targetName: athlete?.displayName, reason });
    if (outcome.state === 'refused') return form.refuse(outcome.failure);
    showToast(
      outcome.state === 'saved' ? { text: t('safety.reportSent'), tone: 'success' } : { text: t('outbox.queued') },
    );
    if (blocksToo) void block(params.id, athlete?.displayName);
    leave();
  }

  return (
    <Screen
      title={t('safety.reportTitle')}
      width="form"
      footer={
        <FormFooter failure={form.failure} icon="send" label={t('safety.sendReport')} isBusy={isBusy} onPress={send} />
      }
    >
      {athlete && <AthleteRow athlete={athlete} />}
      <TextField multiline label={t('safety.reason')} hint={t('safety.reasonHint')} {...form.field('reason')} />
      {!blocked && (
        <ToggleField label={t('safety.blockToo')} hint={t('safety.blockBody')} {...form.field('blocksToo')} />
      )}
      <Notice text={t('safety.reportNotice')} />
    </Screen>
  );
}
