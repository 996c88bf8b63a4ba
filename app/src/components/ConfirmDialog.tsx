import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { i18n } from '@/i18n';

import { Button } from './Button';
import { Card } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Question {
  title: string;
  /** What will be lost. */
  body: string;
  action: string;
  /** "Cancel" unless given. */
  dismiss?: string;
  /** It warns, but destroys nothing. */
  isHarmless?: boolean;
}
type OpenQuestion = Question & { resolve(isConfirmed: boolean): void };

let ask: ((question: OpenQuestion) => void) | undefined;

/** The one dialog for all that destroys. Close any sheet first: iOS shows one modal at a time. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => ask?.({ ...question, resolve }));
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('common.discardTitle'),
    body: i18n.t('common.discardBody'),
    action: i18n.t('common.discard'),
  });
}

export function ConfirmDialog() {
  const { t } = useTranslation();
  const [question, setQuestion] = useState<OpenQuestion | null>(null);
  useEffect(() => {
    ask = setQuestion;
  }, []);
  if (!question) return null;

  const answer = (isConfirmed: boolean) => () => {
    setQuestion(null);
    question.resolve(isConfirmed);
  };
  return (
    <Overlay title={question.title} onClose={answer(false)} style={styles.centered}>
      <Card title={question.title} style={styles.dialog}>
        <Text>{question.body}</Text>
        <Button
          kind={question.isHarmless ? 'filled' : 'danger'}
          label={question.action}
          onPress={answer(true)}
          testID="confirm"
        />
        <Button kind="text" label={question.dismiss ?? t('common.cancel')} onPress={answer(false)} />
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.md },
  dialog: { width: '100%', maxWidth: 420 },
});
