import { MINUTE_MS } from '@jiu-jitsu/domain/calendar';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { linkTokenIn, normalizeCode, normalizeEmail } from '@jiu-jitsu/domain/signIn';
import { useEffect, useState } from 'react';

import { requestCode, verifyCode } from '@/api/auth';
import { isTemporary, type Failure } from '@/api/failure';
import { useDraft } from '@/hooks/useDraft';
import { useLanguage } from '@/i18n';
import { useStoreDispatch } from '@/store/hooks';
import { beginSession } from '@/store/sessionActions';

import { currentPath, followOtherTabs, forgetOpenedLink, openedLink } from './mailedLink';

export type SignInStep = 'send' | 'verify' | 'openLink';
export type SignIn = ReturnType<typeof useSignIn>;

const invalid = (field: string, code: string): Failure => ({
  status: 422,
  code: 'invalid_input',
  fields: { [field]: { code } },
});

interface Asked {
  email: string;
  at: number;
}

const askedNow = (email: string): Asked => ({ email, at: Date.now() });
const isLive = ({ at }: Asked) => Date.now() - at < LIMITS.codeMinutes * MINUTE_MS;

export function useSignIn() {
  const dispatch = useStoreDispatch();
  const language = useLanguage();
  // A phone often closes the page while its owner reads the mail.
  const [asked, setAsked, forgetAsked] = useDraft<Asked | null>('signIn', null);
  const [link, setLink] = useState(openedLink);
  const [email, setEmail] = useState(link?.email ?? asked?.email ?? '');
  const [sentTo, setSentTo] = useState(() => (asked && isLive(asked) ? asked.email : null));
  const [code, setCode] = useState('');
  const [wasResent, setWasResent] = useState(false);
  const [busyStep, setBusyStep] = useState<SignInStep | null>(null);
  const [failed, setFailed] = useState<{ step: SignInStep; failure: Failure } | null>(null);
  useEffect(() => followOtherTabs(), []);

  const attempt = (step: SignInStep, work: () => Promise<Failure | undefined>) => async () => {
    if (busyStep) return;
    setBusyStep(step);
    setFailed(null);
    setWasResent(false);
    const failure = await work();
    setBusyStep(null);
    if (failure) setFailed({ step, failure });
  };

  function leaveLink(): void {
    forgetOpenedLink();
    setLink(null);
  }

  async function signInWith(secret: string): Promise<Failure | undefined> {
    const { data, error } = await dispatch(verifyCode({ email, code: secret }));
    if (!data) return error;
    forgetAsked();
    forgetOpenedLink();
    await dispatch(beginSession(data));
  }

  const send = attempt('send', async () => {
    const address = normalizeEmail(email);
    if (!address) return invalid('email', 'invalid_email');
    const { error } = await dispatch(requestCode({ email: address, language, next: currentPath() }));
    // Past a limit on new codes, an earlier mail may still work.
    if (error && error.status !== 429) return error;
    setAsked(askedNow(address));
    setSentTo(address);
    if (error) return error;
    setWasResent(sentTo === address);
    setCode('');
  });

  const verify = attempt('verify', async () =>
    normalizeCode(code) ? signInWith(linkTokenIn(code) ?? code) : invalid('code', 'required'),
  );

  const openLink = attempt('openLink', async () => {
    const failure = await signInWith(link?.token ?? '');
    if (failure && !isTemporary(failure)) leaveLink();
    return failure;
  });

  return {
    link,
    leaveLink,
    email,
    setEmail,
    code,
    setCode,
    // Typing another address goes back to the first step.
    sentTo: sentTo === normalizeEmail(email) ? sentTo : null,
    wasResent,
    busyStep,
    failed,
    send,
    verify,
    openLink,
  };
}
