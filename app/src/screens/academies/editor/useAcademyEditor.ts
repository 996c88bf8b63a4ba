import { StackActions, useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changeAcademy, createAcademy, deleteAcademy } from '@/api/academies';
import { confirm } from '@/components/ConfirmDialog';
import { useHomeCurrency } from '@/components/form/MoneyFields';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { useLanguage } from '@/i18n';
import { openSection } from '@/navigation/navigationRef';

import { blankAcademy, checkAcademy, inputOf, previewOf, typedIn, valuesOf } from './academyForm';

/** `academy` is missing for a new one. */
export function useAcademyEditor(academy: Academy | undefined, draftKey: string | undefined) {
  const { t } = useTranslation();
  const me = useMe();
  const navigation = useNavigation();
  const reader = { language: useLanguage(), currency: useHomeCurrency() };
  const creation = useWrite(createAcademy, draftKey);
  const change = useWrite(changeAcademy, draftKey);
  const deletion = useWrite(deleteAcademy);
  const draft = creation.draft ?? change.draft;
  const [id] = useState(() => academy?.id ?? draft?.preview.id ?? nanoid());
  const stored = academy ?? blankAcademy(id, me);
  const form = useForm(
    { ...valuesOf(stored, reader), ...(!academy && { region: me.regions[0] ?? null, location: null }) },
    { typed: draft && typedIn(draft.input, valuesOf({ ...stored, ...draft.preview }, reader)) },
  );
  const leave = useLeaveGuard(form.isDirty);

  async function save() {
    const changes = form.changes((values) => inputOf(values, reader.language));
    const { region, location } = form.values;
    const hasMoved = 'location' in changes || 'region' in changes;
    if (!form.check(checkAcademy(form.values, reader.language, hasMoved)) || !region || !location) return;

    const input = { ...inputOf(form.values, reader.language), region: region.id, location };
    const preview = previewOf(stored, input, { ...form.values, region }, me.id);
    const outcome = await (academy ? change.submit({ input: changes, preview }) : creation.submit({ input, preview }));
    if (outcome.state === 'refused') form.refuse(outcome.failure);
    else if (academy) leave();
    else leave(() => navigation.dispatch(StackActions.replace('Academy', { id })));
  }

  async function remove() {
    const title = t('academy.deleteTitle', { name: academy?.name });
    const isConfirmed = await confirm({ title, body: t('academy.deleteBody'), action: t('academy.delete') });
    if (isConfirmed && (await deletion.run(id))) leave(() => openSection('Academies'));
  }

  return { form, save, remove, isBusy: creation.isBusy || change.isBusy };
}
