import type { Belt } from '@jiu-jitsu/domain/belts';
import { dateAt } from '@jiu-jitsu/domain/localTime';
import { HOLD_DAYS, holdEnd, judgeLowerBelt } from '@jiu-jitsu/domain/rankChange';
import type { OwnProfile, ProfileChanges } from '@jiu-jitsu/domain/schemas/athletes';
import { useTranslation } from 'react-i18next';

import { changeProfile } from '@/api/athletes';
import { confirm } from '@/components/ConfirmDialog';
import { useHomeCurrency } from '@/components/form/MoneyFields';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { useLanguage } from '@/i18n';
import { useFormat } from '@/i18n/format';

import { checkProfile, toProfileInput, valuesOf, type ProfileValues } from './profileForm';

/** What the server will derive from the changes. */
function previewOf(me: OwnProfile, changes: ProfileChanges, { photo, region }: ProfileValues): Partial<OwnProfile> {
  const isLowering = changes.belt && judgeLowerBelt(me, changes.belt) === 'lowering';
  return {
    ...('photoId' in changes && { photoUrl: photo?.url ?? null }),
    ...(changes.region && region && { regionLabel: region.label, regions: [region] }),
    ...(changes.belt && changes.belt !== me.belt && { beltConfirmed: false, confirmedBy: null }),
    ...(isLowering && { heldBelt: me.provenBelt, heldUntil: holdEnd(new Date()).toISOString() }),
  };
}

export function useProfileEditor(draftKey?: string) {
  const { t } = useTranslation();
  const me = useMe();
  const language = useLanguage();
  const { number } = useFormat();
  const currency = useHomeCurrency();
  const { submit, isBusy, draft } = useWrite(changeProfile, draftKey);
  const form = useForm(() => valuesOf(me, language, currency), {
    typed: draft && valuesOf({ ...me, ...draft.changes, ...draft.preview }, language, currency),
  });
  const leave = useLeaveGuard(form.isDirty);
  const changes: ProfileChanges = form.changes((values) => toProfileInput(values, language));

  /** What taking `belt` will lead to, in sentences. */
  function consequencesOf(belt: Belt): string {
    const kind = judgeLowerBelt(me, belt);
    const values = { days: number(HOLD_DAYS), belt: t(`belts.${me.provenBelt ?? me.belt}`) };
    const endsConfirmation = me.beltConfirmed && belt !== me.belt;
    return [kind && t(`beltChange.${kind}`, values), endsConfirmation && t('beltChange.endsConfirmation')]
      .filter(Boolean)
      .join(' ');
  }

  async function mayLower({ belt }: ProfileChanges): Promise<boolean> {
    if (!belt || judgeLowerBelt(me, belt) !== 'lowering') return true;
    return confirm({ title: t('beltChange.lowerTitle'), body: consequencesOf(belt), action: t('beltChange.lower') });
  }

  async function save() {
    const { identity, home, rank } = checkProfile(form.values, language, me.birthDate);
    if (!form.check({ ...identity, ...home, ...rank }) || !(await mayLower(changes))) return;
    if (Object.keys(changes).length === 0 && !draft) return leave();

    const isNewRank = 'belt' in changes || 'stripes' in changes;
    const outcome = await submit({
      changes: {
        ...changes,
        ...(changes.belt && { stripes: form.values.stripes }),
        ...(isNewRank && { changedOn: draft?.changes.changedOn ?? dateAt(me, new Date()) }),
        // A position given in the old city would leave the pin behind.
        ...(changes.region && { location: null }),
      },
      preview: previewOf(me, changes, form.values),
    });
    if (outcome.state === 'refused') form.refuse(outcome.failure);
    else leave();
  }

  return {
    form,
    save,
    isBusy,
    beltWarning: changes.belt ? consequencesOf(changes.belt) : '',
    clearsPosition: Boolean(changes.region && me.location),
  };
}
