import type { MeetupKind } from '@jiu-jitsu/domain/meetups';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FailureNotice, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/States';
import { describeProblem } from '@/i18n/describe';

import type { Editor, Recipient } from './useEditor';

interface EditorFrameProps {
  kind: MeetupKind;
  editor: Editor;
  children(recipient: Recipient): ReactNode;
}

function SendBar({ kind, editor }: Omit<EditorFrameProps, 'children'>) {
  const { t } = useTranslation();
  const { form, pairReason, shownCodes, isBusy, send } = editor;
  return (
    <>
      {pairReason ? (
        <Notice
          tone="warning"
          icon="lock"
          text={describeProblem(pairReason)}
          testID={pairReason.code === 'self' ? 'challenge-reason' : undefined}
        />
      ) : (
        <FailureNotice failure={shownCodes.length > 0 ? { status: 422, code: 'invalid_input' } : form.failure} />
      )}
      <Button
        icon="send"
        label={t(`meetup.send.${kind}`)}
        disabled={Boolean(pairReason)}
        isBusy={isBusy}
        onPress={send}
        testID={`${kind}-send`}
      />
    </>
  );
}

export function EditorFrame({ kind, editor, children }: EditorFrameProps) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t(`meetup.new.${kind}`)}
      width="form"
      footer={editor.recipientQuery.currentData && <SendBar kind={kind} editor={editor} />}
    >
      <Loaded query={editor.recipientQuery}>{children}</Loaded>
    </Screen>
  );
}
