import { isChallengeReason } from '@jiu-jitsu/domain/challengeRule';
import type { MeetupKind } from '@jiu-jitsu/domain/meetups';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { FailureNotice, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/States';
import { describeProblem } from '@/i18n/describe';

import { beltSentence } from './beltSentence';
import type { Editor, Recipient } from './useEditor';

interface EditorFrameProps {
  kind: MeetupKind;
  editor: Editor;
  /** Stands beside Send while the belts disable it. */
  onInviteInstead?(): void;
  children(recipient: Recipient): ReactNode;
}

/** Why it cannot be sent. The place in the form that says so may be out of sight. */
function Obstacle({ editor: { form, pairReason, shownCodes }, name }: { editor: Editor; name: string }) {
  if (!pairReason) {
    const reasons = shownCodes.map((code) => ({ code }));
    return (
      <FailureNotice failure={reasons.length > 0 ? { status: 422, code: 'not_eligible', reasons } : form.failure} />
    );
  }
  // An editor that opens blocked has the whole sentence in view already.
  const isNews = isChallengeReason(pairReason) && shownCodes.includes(pairReason.code);
  return (
    <Notice
      tone="warning"
      icon="lock"
      text={isNews ? beltSentence(pairReason, 'from', name) : describeProblem(pairReason)}
      testID={pairReason.code === 'self' ? 'challenge-reason' : undefined}
    />
  );
}

function SendBar({ kind, editor, onInviteInstead, name }: Omit<EditorFrameProps, 'children'> & { name: string }) {
  const { t } = useTranslation();
  const { pairReason, isBusy, send } = editor;
  return (
    <>
      <Obstacle editor={editor} name={name} />
      <Row gap="xs" style={styles.buttons}>
        <Button
          icon={pairReason ? undefined : 'send'}
          label={t(`meetup.send.${kind}`)}
          disabled={Boolean(pairReason)}
          isBusy={isBusy}
          onPress={send}
          testID={`${kind}-send`}
          style={styles.button}
        />
        {onInviteInstead && pairReason && isChallengeReason(pairReason) && (
          <Button label={t('meetup.invite')} onPress={onInviteInstead} style={styles.button} />
        )}
      </Row>
    </>
  );
}

export function EditorFrame({ children, ...bar }: EditorFrameProps) {
  const { t } = useTranslation();
  const { kind, editor } = bar;
  const recipient = editor.recipientQuery.currentData;
  return (
    <Screen
      title={t(`meetup.new.${kind}`)}
      width="form"
      footer={recipient && <SendBar {...bar} name={recipient.displayName} />}
    >
      <Loaded query={editor.recipientQuery}>{children}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { alignItems: 'stretch' }, button: { flex: 1 } });
