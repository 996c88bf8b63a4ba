import { MESSAGE_LENGTH } from '@jiu-jitsu/domain/chat';
import { checkText } from '@jiu-jitsu/domain/problems';
import { isBlank } from '@jiu-jitsu/domain/text';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInputKeyPressEvent } from 'react-native';

import { sendMessage } from '@/api/chat';
import { IconButton } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useDraft } from '@/hooks/useDraft';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { describeFailure, describeProblem } from '@/i18n/describe';

interface ComposerProps {
  threadId: string;
  partnerName?: string;
  onSend(): void;
}

export function Composer({ threadId, partnerName, onSend }: ComposerProps) {
  const { t } = useTranslation();
  const me = useMe();
  const { submit } = useWrite(sendMessage);
  const [text, setText] = useDraft(`chat:${threadId}`, '');
  const [problem, setProblem] = useState<string>();
  const body = text.trim();
  // A touch keyboard has no Shift+Enter, so there Enter stays a line break.
  const hasKeyboard = useBreakpoint().isDesktop && Platform.OS === 'web';

  async function send(): Promise<void> {
    const found = checkText(body, MESSAGE_LENGTH);
    setProblem(found && describeProblem(found));
    if (found) return;
    setText('');
    onSend();
    const outcome = await submit({
      id: nanoid(),
      threadId,
      partnerName,
      senderId: me.id,
      body,
      sentAt: new Date().toISOString(),
    });
    if (outcome.state !== 'refused') return;
    setProblem(describeFailure(outcome.failure));
    setText((typedSince) => [body, typedSince].filter(Boolean).join('\n'));
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    if (!isBlank(body)) void send();
  }

  return (
    <TextField
      label={t('chat.message')}
      value={text}
      onChange={setText}
      problem={problem}
      multiline
      onKeyPress={hasKeyboard ? sendOnEnter : undefined}
      style={styles.input}
      trailing={<IconButton icon="send" label={t('chat.send')} disabled={isBlank(body)} onPress={send} />}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 48, maxHeight: 140 },
});
