import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import { dueDate, feeId, retotal, shiftMonths, unpaidStatus } from '@jiu-jitsu/domain/fees';
import type { MemberFee } from '@jiu-jitsu/domain/schemas/fees';
import { useMemo } from 'react';

import { endFee, monthOfFeesRead, setFee, setPaid, type FeeFilter } from '@/api/fees';
import { useItems } from '@/components/PagedList';
import { usePagedRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { overlay, type Shown } from '@/store/outbox/overlays';

type Fees = Shown<MemberFee>[];

function overlaysFor({ academyId, period, status: wanted }: FeeFilter, today: CalendarDate) {
  return [
    overlay(setPaid, (fees: Fees, { fee: marked, isPaid }, isWaiting) =>
      fees.map((fee) => {
        const status = isPaid ? 'paid' : unpaidStatus(period, fee.dueDay, today);
        return fee.id === marked.id ? { ...fee, status, isWaiting } : fee;
      }),
    ),

    overlay(endFee, (fees: Fees, { fee: ended, from }, isWaiting) =>
      fees.flatMap((fee) => {
        if (fee.academyId !== ended.academyId || fee.memberId !== ended.memberId) return fee;
        if (from > shiftMonths(period, 1)) return fee;
        return from <= period && fee.status !== 'paid' ? [] : { ...fee, isLast: true, isWaiting };
      }),
    ),

    overlay(setFee, (fees: Fees, { members, from, ...terms }, isWaiting) => {
      if (terms.academyId !== academyId || from > period) return fees;
      const status = unpaidStatus(period, terms.dueDay, today);
      const shared = { ...terms, period, status, dueDate: dueDate(period, terms.dueDay), paidAt: null, isLast: false };
      const byMember = new Map(fees.map((fee) => [fee.memberId, fee]));
      for (const member of members) {
        const listed = byMember.get(member.id);
        if (listed ? listed.status === 'paid' : wanted && wanted !== status) continue;
        const id = feeId(academyId, member.id, period);
        byMember.set(member.id, { ...shared, id, memberId: member.id, member, isWaiting });
      }
      return [...byMember.values()];
    }),
  ];
}

export function useMonthOfFees({ academyId, period, status }: FeeFilter, today: CalendarDate) {
  const query = usePagedRead(monthOfFeesRead, { academyId, period, status });
  const stored = useItems(query);
  const overlays = useMemo(() => overlaysFor({ academyId, period, status }, today), [academyId, period, status, today]);
  const fees = useWithQueuedWrites<Fees>(stored, overlays);

  const storedTotals = query.currentData?.pages[0]?.totals;
  const isWholeMonth = !status && !query.hasNextPage;
  const totals = useMemo(() => {
    // Unless the whole month is loaded, a row that looks new may be one that the totals hold already.
    const storedIds = new Set(stored.map(({ id }) => id));
    return (
      storedTotals && retotal(storedTotals, stored, isWholeMonth ? fees : fees.filter(({ id }) => storedIds.has(id)))
    );
  }, [storedTotals, stored, fees, isWholeMonth]);

  return { query, fees, totals };
}
