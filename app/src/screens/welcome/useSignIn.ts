import { normalizeCode, normalizeEmail } from '@jiu-jitsu/domain/signIn';
import { useState } from 'react';

import { requestCode, verifyCode } from '@/api/auth';
import type { Failure } from '@/api/failure';
import { useLanguage } from '@/i18n';
import { useStoreDispatch } from '@/store/hooks';
import { beginSession } from '@/store/sessionActions';

type Step = 'send' | 'verify';

export function useSignIn() {
  const dispatch = useStoreDispatch();
  const language = useLanguage();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [busyStep, setBusyStep] = useState<Step | null>(null);
  const [failed, setFailed] = useState<{ step: Step; failure: Failure } | null>(null);

  async function attempt(step: Step, work: () => Promise<Failure | undefined>) {
    if (busyStep) return;
    setBusyStep(step);
    setFailed(null);
    const failure = await work();
    setBusyStep(null);
    if (failure) setFailed({ step, failure });
  }

  const send = () =>
    attempt('send', async () => {
      const address = normalizeEmail(email);
      if (!address) return { status: 422, code: 'invalid_input', fields: { email: { code: 'invalid_email' } } };
      const { error } = await dispatch(requestCode({ email: address, language }));
      if (!error) {
        setSentTo(address);
        setCode('');
      }
      return error;
    });

  const verify = () =>
    attempt('verify', async () => {
      if (!normalizeCode(code)) return { status: 422, code: 'invalid_input', fields: { code: { code: 'required' } } };
      const { data, error } = await dispatch(verifyCode({ email, code }));
      if (data) await dispatch(beginSession(data));
      return error;
    });

  // Typing another address goes back to the first step.
  return {
    email,
    setEmail,
    code,
    setCode,
    sentTo: sentTo === normalizeEmail(email) ? sentTo : null,
    busyStep,
    failed,
    send,
    verify,
  };
}
