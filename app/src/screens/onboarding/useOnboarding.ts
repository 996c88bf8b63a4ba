import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { createProfile } from '@/api/athletes';
import { useForm } from '@/hooks/useForm';
import { useWrite } from '@/hooks/useWrite';
import { useLanguage } from '@/i18n';
import { useStoreDispatch } from '@/store/hooks';
import { sessionChanged } from '@/store/session';
import { devicePosition } from '@/utils/devicePosition';

import { checkProfile, toProfileInput, type ProfileValues } from '../profile/profileForm';

export const STEPS = ['identity', 'rank', 'home', 'location'] as const;

const BLANK: ProfileValues = {
  displayName: '',
  photo: null,
  belt: 'white',
  stripes: 0,
  weightKg: '',
  style: 'both',
  isInstructor: false,
  birthDate: '',
  region: null,
};

export function useOnboarding() {
  const dispatch = useStoreDispatch();
  const language = useLanguage();
  const form = useForm(BLANK);
  const { submit, isBusy } = useWrite(createProfile);
  const [index, setIndex] = useState(0);
  const [isLocating, setIsLocating] = useState(false);
  const step = STEPS[index] ?? 'location';
  const problems = checkProfile(form.values, language);

  // Android's Back would otherwise close the app, and lose all that was typed.
  useEffect(() => {
    if (Platform.OS !== 'android' || index === 0) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setIndex(index - 1);
      return true;
    });
    return () => listener.remove();
  }, [index]);

  async function finish(asksForLocation: boolean) {
    setIsLocating(asksForLocation);
    const location = asksForLocation ? await devicePosition({ ask: true }) : null;
    setIsLocating(false);

    const outcome = await submit({ ...toProfileInput(form.values, language), location, language });
    if (outcome.state === 'saved') dispatch(sessionChanged({ accountId: outcome.reply.id, user: outcome.reply }));
    if (outcome.state !== 'refused') return;
    form.refuse(outcome.failure);
    const atFault = Object.values(problems).findIndex((fields) =>
      Object.keys(fields).some((name) => outcome.failure.fields?.[name]),
    );
    if (atFault >= 0) setIndex(atFault);
  }

  return {
    form,
    step,
    index,
    isBusy,
    isLocating,
    finish,
    back: () => setIndex(index - 1),
    next: () => step !== 'location' && form.check(problems[step]) && setIndex(index + 1),
  };
}
