import { useTranslation } from 'react-i18next';

import { isTemporary } from '@/api/failure';
import { BarePage } from '@/components/BarePage';
import { Brand } from '@/components/Brand';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { LanguageChoice } from '@/components/LanguageChoice';
import { Card } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { describeFailure } from '@/i18n/describe';

import { TermsLink } from '../settings/TermsLink';
import { useSignIn } from './useSignIn';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { isDesktop } = useBreakpoint();
  const signIn = useSignIn();
  const { failed, sentTo, busyStep } = signIn;
  const outage = failed && isTemporary(failed.failure) ? failed : null;
  const problemOf = (step: 'send' | 'verify') =>
    !outage && failed?.step === step ? describeFailure(failed.failure) : undefined;

  return (
    <BarePage>
      {!isDesktop && <Brand />}

      <Card title={t('welcome.title')}>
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
        {outage && (
          <Notice tone="danger" text={describeFailure(outage.failure)}>
            <Button kind="outline" icon="refresh-cw" label={t('common.retry')} onPress={signIn[outage.step]} />
          </Notice>
        )}
        <Button
          kind={sentTo ? 'text' : 'filled'}
          label={t(sentTo ? 'welcome.resend' : 'welcome.send')}
          isBusy={busyStep === 'send'}
          onPress={signIn.send}
          testID="welcome-send"
        />
      </Card>

      <LanguageChoice testIDPrefix="welcome-language" />
      <TermsLink />
    </BarePage>
  );
}
