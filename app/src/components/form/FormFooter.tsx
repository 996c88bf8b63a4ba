import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { Failure } from '@/api/failure';
import { useReportActivity } from '@/hooks/useFormActivity';

import { Button } from '../Button';
import { FailureNotice } from '../Notice';

interface FormFooterProps extends Omit<ComponentProps<typeof Button>, 'label'> {
  failure: Failure | null | undefined;
  /** "Save" unless given. */
  label?: string;
}

/** A form's main button, under the reason why it last failed. While it is busy, the form may be left unasked. */
export function FormFooter({ failure, label, ...button }: FormFooterProps) {
  const { t } = useTranslation();
  useReportActivity('saving', button.isBusy ?? false);
  return (
    <>
      <FailureNotice failure={failure} />
      <Button label={label ?? t('common.save')} {...button} />
    </>
  );
}
