import { isRankAbove, mayVouchFor, nextRank, PROMOTIONS_AT_ONCE, type RosterRank } from '@jiu-jitsu/domain/coaching';
import { dateAt } from '@jiu-jitsu/domain/localTime';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { OwnProfile } from '@jiu-jitsu/domain/schemas/athletes';
import type { Member } from '@jiu-jitsu/domain/schemas/members';
import { checkPastDate } from '@jiu-jitsu/domain/training';
import { useTranslation } from 'react-i18next';

import { promoteMembers } from '@/api/belts';
import { showToast } from '@/components/Toasts';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';

/** The usual next rank, if `coach` may give it to this member. */
export function suggestedRank(member: Member, coach: OwnProfile): RosterRank | undefined {
  const rank = nextRank(member, member.isChild);
  return rank && member.athleteId !== coach.id && mayVouchFor(coach.belt, rank.belt) ? rank : undefined;
}

/** Who is being promoted, each to which rank. `members` is the roster, and `first` is picked to start with. */
export function usePromotions(academy: Academy, members: Member[], first?: Member, draftKey?: string) {
  const { t } = useTranslation();
  const me = useMe();
  const today = dateAt(academy, new Date());
  const { submit, isBusy, draft } = useWrite(promoteMembers, draftKey);
  const suggestions = (picked: Member[]): Record<string, RosterRank | undefined> =>
    Object.fromEntries(picked.map((member) => [member.id, suggestedRank(member, me)]));
  const form = useForm(() => ({ date: today, ranks: suggestions(first ? [first] : []) }), {
    typed: draft && {
      date: draft.date,
      ranks: Object.fromEntries(draft.promotions.map(({ memberId, ...rank }) => [memberId, rank])),
    },
  });
  const leave = useLeaveGuard(form.isDirty);
  const { date, ranks } = form.values;
  const picked = members.flatMap((member) => {
    const rank = ranks[member.id];
    return rank ? [{ member, rank }] : [];
  });

  async function save() {
    if (!form.check({ date: checkPastDate(date, { birthDate: '', today }) })) return;
    const unchanged = picked.find(({ member, rank }) => !isRankAbove(rank, member));
    if (unchanged)
      return form.refuse({ status: 422, code: 'not_a_promotion', values: { name: unchanged.member.name } });

    const promotions = picked.map(({ member, rank }) => ({ memberId: member.id, ...rank }));
    const outcome = await submit({ id: academy.id, academyName: academy.name, date, promotions });
    if (outcome.state === 'refused') return form.refuse(outcome.failure);
    if (outcome.state === 'saved')
      showToast({ tone: 'success', text: t('promote.done', { count: promotions.length }) });
    leave();
  }

  return {
    form,
    save,
    isBusy,
    count: picked.length,
    isTooMany: picked.length > PROMOTIONS_AT_ONCE.max,
    setRank: ({ id }: Member, rank: RosterRank | undefined) => form.set({ ranks: { ...ranks, [id]: rank } }),
    /** Ranks that were already chosen stay. */
    pickAll: (shown: Member[]) =>
      form.set({ ranks: { ...ranks, ...suggestions(shown.filter(({ id }) => !ranks[id])) } }),
  };
}
