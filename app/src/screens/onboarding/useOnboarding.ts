import type { Point } from '@jiu-jitsu/domain/geo';
import { startingWeightUnit } from '@jiu-jitsu/domain/weight';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { createProfile } from '@/api/athletes';
import type { Failure } from '@/api/failure';
import { regionRead } from '@/api/regions';
import { PROFILE_SHAPE } from '@/generated/routes';
import { useDraft } from '@/hooks/useDraft';
import { useForm } from '@/hooks/useForm';
import { useLocate } from '@/hooks/useLocate';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { useLanguage } from '@/i18n';
import { useStoreDispatch } from '@/store/hooks';
import { sessionChanged } from '@/store/session';

import { BLANK_PROFILE, checkProfile, toProfileInput } from '../profile/profileForm';

/** The city comes before the weight, since it decides the weight's starting unit. */
export const STEPS = ['identity', 'home', 'rank', 'location'] as const;

export function useOnboarding() {
  const dispatch = useStoreDispatch();
  const language = useLanguage();
  const form = useForm(BLANK_PROFILE, { draftName: 'onboarding' });
  const [index, setIndex, forgetIndex] = useDraft('onboarding-step', 0);
  const { submit, isBusy } = useWrite(createProfile);
  const { region, weightKg } = form.values;
  const country = useRead(regionRead, region?.id ?? '', { skip: !region }).currentData?.wider.at(-1);
  const step = STEPS[index] ?? 'location';
  const problems = checkProfile(form.values, language);

  // Android's Back would otherwise close the app.
  useEffect(() => {
    if (Platform.OS !== 'android' || index === 0) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setIndex(index - 1);
      return true;
    });
    return () => listener.remove();
  });

  function next(): void {
    if (step === 'location' || !form.check(problems[step])) return;
    if (step === 'home' && weightKg.text === '')
      form.set({ weightKg: { text: '', unit: startingWeightUnit(country?.id) } });
    setIndex(index + 1);
  }

  function showRefusal(failure: Failure): void {
    // The server drops a photo that no profile has claimed for long, which a kept draft can outlast.
    if (failure.fields?.photoId) form.set({ photo: null });
    form.refuse(failure);
    const atFault = Object.values(problems).findIndex((fields) =>
      Object.keys(fields).some((name) => failure.fields?.[name]),
    );
    if (atFault >= 0) setIndex(atFault);
  }

  async function finish(location: Point | null): Promise<void> {
    const outcome = await submit({ ...toProfileInput(form.values, language), location, language });
    if (outcome.state === 'refused') showRefusal(outcome.failure);
    if (outcome.state !== 'saved') return;
    form.forgetDraft();
    forgetIndex();
    dispatch(sessionChanged({ accountId: outcome.reply.id, user: outcome.reply, profileShape: PROFILE_SHAPE }));
  }

  const locating = useLocate(finish);
  return {
    form,
    step,
    index,
    isBusy,
    locating,
    next,
    back() {
      locating.cancel();
      setIndex(index - 1);
    },
    finishAtCity() {
      locating.cancel();
      return finish(null);
    },
  };
}
