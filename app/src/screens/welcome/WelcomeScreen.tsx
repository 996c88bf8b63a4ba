import type { SignInLink } from '@jiu-jitsu/domain/signIn';
import { useTranslation } from 'react-i18next';

import { isTemporary } from '@/api/failure';
import { BarePage } from '@/components/BarePage';
import { Brand } from '@/components/Brand';
import { Button } from '@/components/Button';
import { LanguageChoice } from '@/components/LanguageChoice';
import { Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { describeFailure } from '@/i18n/describe';

import { TermsLink } from '../settings/TermsLink';
import { CodeForm } from './CodeForm';
import { useSignIn, type SignIn } from './useSignIn';

/** A mailed link waits for a tap, because mail scanners open links too. */
function LinkConfirmation({ link, signIn }: { link: SignInLink; signIn: SignIn }) {
  const { t } = useTranslation();
  return (
    <>
      <Text>{t('welcome.signInAs', { email: link.email })}</Text>
      <Button
        label={t('welcome.verify')}
        isBusy={signIn.busyStep === 'openLink'}
        onPress={signIn.openLink}
        testID="welcome-verify"
      />
      <Button kind="text" label={t('welcome.otherEmail')} onPress={signIn.leaveLink} />
    </>
  );
}

/** The failures that belong to no field. */
function FailedStep({ signIn }: { signIn: SignIn }) {
  const { t } = useTranslation();
  if (!signIn.failed) return null;
  const { step, failure } = signIn.failed;
  if (isTemporary(failure)) {
    return (
      <Notice tone="danger" text={describeFailure(failure)}>
        <Button kind="outline" icon="refresh-cw" label={t('common.retry')} onPress={signIn[step]} />
      </Notice>
    );
  }
  if (step !== 'openLink') return null;
  const text = failure.code === 'code_expired' ? t('welcome.linkExpired') : describeFailure(failure);
  return <Notice tone="danger" text={text} />;
}

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { isDesktop } = useBreakpoint();
  const signIn = useSignIn();

  return (
    <BarePage>
      {!isDesktop && <Brand isCompact={!signIn.link && signIn.sentTo !== null} />}
      <Stack>
        <Text variant={isDesktop ? 'title' : 'heading'} role="heading" aria-level={2}>
          {t('welcome.title')}
        </Text>
        {signIn.link ? <LinkConfirmation link={signIn.link} signIn={signIn} /> : <CodeForm signIn={signIn} />}
        <FailedStep signIn={signIn} />
      </Stack>
      <Stack gap="xxs">
        <LanguageChoice testIDPrefix="welcome-language" />
        <TermsLink />
      </Stack>
    </BarePage>
  );
}
