import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { Failure } from '@/api/failure';

import { Button } from '../Button';
import { FailureNotice } from '../Notice';

interface FormFooterProps extends Omit<ComponentProps<typeof Button>, 'label'> {
  failure: Failure | null | undefined;
  /** "Save" unless given. */
  label?: string;
}

/** A form's main button, under the reason why it last failed. */
export function FormFooter({ failure, label, ...button }: FormFooterProps) {
  const { t } = useTranslation();
  return (
    <>
      <FailureNotice failure={failure} />
      <Button label={label ?? t('common.save')} {...button} />
    </>
  );
}
