import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import { isChild } from '@jiu-jitsu/domain/members';
import { matchName, readQuery } from '@jiu-jitsu/domain/names/match';
import type { Member, MemberChanges } from '@jiu-jitsu/domain/schemas/members';
import { useMemo } from 'react';

import { promoteMembers } from '@/api/belts';
import { addMember, changeMember, mergeMembers, rosterRead } from '@/api/members';
import { useItems } from '@/components/PagedList';
import { useEveryPage, usePagedRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { overlay, patchById, upsertById, withoutId, type Shown } from '@/store/outbox/overlays';
import { deviceDate } from '@/utils/deviceTime';

export type ListedMember = Shown<Member>;

const BLANK: Omit<Member, 'id'> = {
  name: '',
  isDeleted: false,
  belt: null,
  stripes: 0,
  status: 'active',
  role: 'student',
  note: '',
  email: null,
  phone: null,
  birthDate: null,
  guardian: null,
  joinedOn: null,
  leftOn: null,
  athleteId: null,
  isOffer: false,
  isChild: false,
  lastAttendedOn: null,
};

/** A record as it will be once the server has the changes. */
function withChanges<Record extends Member>(member: Record, changes: MemberChanges, today: CalendarDate): Record {
  const changed = { ...member, ...changes };
  return { ...changed, isChild: member.athleteId ? member.isChild : isChild(changed, today) };
}

export function rosterOverlays(academyId: string) {
  const today = deviceDate(new Date());
  return [
    overlay(addMember, (listed: ListedMember[], { id, memberId, fields }, isWaiting) =>
      id === academyId ? upsertById(listed, withChanges({ ...BLANK, id: memberId, isWaiting }, fields, today)) : listed,
    ),
    overlay(changeMember, (listed: ListedMember[], { memberId, fields }, isWaiting) =>
      listed.map((member) => (member.id === memberId ? withChanges({ ...member, isWaiting }, fields, today) : member)),
    ),
    overlay(promoteMembers, (listed: ListedMember[], { promotions }, isWaiting) =>
      promotions.reduce((shown, { memberId, ...rank }) => patchById(shown, memberId, { ...rank, isWaiting }), listed),
    ),
    overlay(mergeMembers, (listed: ListedMember[], { otherId }) => withoutId(listed, otherId)),
  ];
}

/** The whole roster in order of name, or those who left. All of it is loaded, so that it is there with no signal. */
export function useRoster(academyId: string, status: 'active' | 'left' = 'active') {
  const query = usePagedRead(rosterRead, { id: academyId, ...(status === 'left' && { status }) });
  useEveryPage(query);
  const overlays = useMemo(() => rosterOverlays(academyId), [academyId]);
  const shown = useWithQueuedWrites<ListedMember[]>(useItems(query), overlays);
  return { query, members: useMemo(() => shown.filter((member) => member.status === status), [shown, status]) };
}

/**
 * The members whose name matches, best first. The device answers at once. Where it finds nobody, the server tries the
 * looser matches of Search, such as a name in another alphabet.
 */
export function useMatchingMembers<Listed extends Pick<Member, 'id' | 'name'>>(
  academyId: string,
  members: Listed[],
  typed: string,
): Listed[] {
  const onDevice = useMemo(() => {
    const readings = readQuery(typed);
    if (readings.length === 0) return members;
    const tiers = members.map(({ name }) => matchName(name, readings)?.tier);
    return ['whole', 'prefix', 'typo'].flatMap((tier) => members.filter((_, at) => tiers[at] === tier));
  }, [members, typed]);
  const skip = onDevice.length > 0 || members.length === 0;
  const loose = useItems(usePagedRead(rosterRead, { id: academyId, q: typed }, { skip }));
  return useMemo(
    () => (skip ? onDevice : loose.flatMap(({ id }) => members.find((member) => member.id === id) ?? [])),
    [skip, onDevice, loose, members],
  );
}
