import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isTemporary } from '@/api/failure';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { fonts } from '@/constants/theme';
import { describeFailure } from '@/i18n/describe';
import { useAnnouncement } from '@/utils/announce';

import type { SignIn, SignInStep } from './useSignIn';

/** The email, and once a mail has been sent, its code. */
export function CodeForm({ signIn }: { signIn: SignIn }) {
  const { t } = useTranslation();
  const { failed, sentTo, busyStep } = signIn;
  const problemOf = (step: SignInStep) =>
    failed?.step === step && !isTemporary(failed.failure) ? describeFailure(failed.failure) : undefined;

  return (
    <>
      <TextField
        label={t('welcome.email')}
        hint={sentTo ? undefined : t('welcome.emailHint')}
        problem={problemOf('send')}
        value={signIn.email}
        onChange={signIn.setEmail}
        onSubmitEditing={signIn.send}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        testID="welcome-email"
      />
      {sentTo && (
        <>
          <TextField
            label={t('welcome.code')}
            hint={t('welcome.codeSent', { email: sentTo })}
            problem={problemOf('verify')}
            value={signIn.code}
            onChange={signIn.setCode}
            onSubmitEditing={signIn.verify}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            style={styles.code}
            testID="welcome-code"
          />
          <Button
            label={t('welcome.verify')}
            isBusy={busyStep === 'verify'}
            onPress={signIn.verify}
            testID="welcome-verify"
          />
        </>
      )}
      <Button
        kind={sentTo ? 'text' : 'filled'}
        label={t(sentTo ? 'welcome.resend' : 'welcome.send')}
        isBusy={busyStep === 'send'}
        onPress={signIn.send}
        testID="welcome-send"
      />
      {sentTo && signIn.wasResent && <ResentNotice />}
    </>
  );
}

function ResentNotice() {
  const text = useTranslation().t('welcome.resent');
  useAnnouncement(text);
  return (
    <View role="status">
      <Notice tone="success" icon="check" text={text} />
    </View>
  );
}

const styles = StyleSheet.create({ code: { fontFamily: fonts.strong, fontSize: 20, letterSpacing: 4 } });
