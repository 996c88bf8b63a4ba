import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Overlay';
import { Text } from './Text';

interface Loss {
  title: string;
  /** What will be lost. */
  body: string;
  action: string;
  onConfirm(): void;
}

interface FormSheetProps {
  title: string;
  isDirty: boolean;
  onClose(): void;
  /** Adds a button that deletes what the form is about. */
  removal?: Loss;
  /** Keep their values in the caller: they are not rendered while a question is. */
  children: ReactNode;
}

/** A sheet that asks before it drops what was entered. It asks in place, since iOS shows one modal at a time. */
export function FormSheet({ title, isDirty, onClose, removal, children }: FormSheetProps) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Loss>();
  const resume = () => setAsked(undefined);
  const discard = {
    title: t('common.discardTitle'),
    body: t('common.discardBody'),
    action: t('common.discard'),
    onConfirm: onClose,
  };

  return asked ? (
    <Sheet title={asked.title} onClose={resume}>
      <Text role="alert">{asked.body}</Text>
      <Button kind="danger" label={asked.action} onPress={asked.onConfirm} testID="confirm" />
      <Button kind="text" label={t('common.back')} onPress={resume} />
    </Sheet>
  ) : (
    <Sheet title={title} onClose={isDirty ? () => setAsked(discard) : onClose}>
      {children}
      {removal && <Button kind="danger" label={removal.action} onPress={() => setAsked(removal)} />}
    </Sheet>
  );
}
