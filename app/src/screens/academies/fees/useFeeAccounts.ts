import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import * as rules from '@jiu-jitsu/domain/feeMonths';
import { feeStatusOn, periodOf, shiftMonths, type FeeStatus, type Period } from '@jiu-jitsu/domain/fees';
import { dateAt } from '@jiu-jitsu/domain/localTime';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { FeeAccount, FeeMonth } from '@jiu-jitsu/domain/schemas/fees';
import { useMemo } from 'react';

import { changeFee, endFee, feeAccountsRead, setFee, setPaid, setWaived, type NamedFee } from '@/api/fees';
import { useItems } from '@/components/PagedList';
import { useNow } from '@/hooks/useNow';
import { useEveryPage, usePagedRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { overlay, type Shown } from '@/store/outbox/overlays';

export type Account = Shown<Pick<FeeAccount, 'id' | 'athleteId' | 'name' | 'isDeleted' | 'status' | 'months'>>;
export type RatedMonth = FeeMonth & { status: FeeStatus };

/** A queued write names a member by their record's id or by their athlete's. */
export const isNamedBy = ({ id, athleteId }: Pick<Account, 'id' | 'athleteId'>, memberId: string) =>
  id === memberId || athleteId === memberId;

export function nameFee(academyId: string, { id, name }: Pick<Account, 'id' | 'name'>, period: Period): NamedFee {
  return { academyId, memberId: id, period, member: { displayName: name } };
}

/** The account's months up to `through`, each with its status. */
export function monthsOf({ months }: Account, through: Period, today: CalendarDate): RatedMonth[] {
  const statusOf = feeStatusOn(today);
  return rules
    .extendFee(months, through)
    .filter(({ period }) => period <= through)
    .map((month) => ({ ...month, status: statusOf(month) }));
}

export const debtsOf = (account: Account, today: CalendarDate, through = periodOf(today)) =>
  monthsOf(account, through, today).filter(({ status }) => status === 'overdue');

function overlaysFor(ownId: string, today: CalendarDate) {
  const change = (accounts: Account[], fee: NamedFee, isWaiting: boolean, apply: (months: FeeMonth[]) => FeeMonth[]) =>
    accounts.map((account) =>
      fee.academyId === ownId && isNamedBy(account, fee.memberId)
        ? { ...account, months: apply(account.months), isWaiting }
        : account,
    );
  const marking = (period: Period, mark: rules.FeeMark) => (months: FeeMonth[]) =>
    rules
      .extendFee(months, period)
      .map((month) => (month.period === period ? rules.marked(month, mark, new Date()) : month));

  return [
    overlay(setPaid, (accounts: Account[], { fee, isPaid }, isWaiting) =>
      change(accounts, fee, isWaiting, marking(fee.period, isPaid ? 'pay' : 'unpay')),
    ),
    overlay(setWaived, (accounts: Account[], { fee, isWaived }, isWaiting) =>
      change(accounts, fee, isWaiting, marking(fee.period, isWaived ? 'waive' : 'unwaive')),
    ),
    overlay(changeFee, (accounts: Account[], { fee, changes }, isWaiting) =>
      change(accounts, fee, isWaiting, (months) => rules.changeFee(months, fee.period, changes)),
    ),
    overlay(endFee, (accounts: Account[], { fee, from }, isWaiting) =>
      change(accounts, fee, isWaiting, (months) => rules.endFee(months, from, today)),
    ),
    overlay(setFee, (accounts: Account[], { academyId, members, from, ...terms }, isWaiting) => {
      if (academyId !== ownId) return accounts;
      const chosen = new Set(members.map(({ id }) => id));
      const known = new Set(accounts.flatMap(({ id, athleteId }) => [id, athleteId]));
      const added = members
        .filter(({ id }) => !known.has(id))
        .map(({ id, displayName: name }): Account => ({
          id,
          athleteId: null,
          name,
          isDeleted: false,
          status: 'active',
          months: [],
        }));
      return [...accounts, ...added].map((account: Account) =>
        chosen.has(account.id) || chosen.has(account.athleteId ?? '')
          ? { ...account, months: rules.setFee(account.months, from, terms), isWaiting }
          : account,
      );
    }),
  ];
}

/**
 * Every member's fees, with the queued changes. One read holds last month, this one, the next and all debts,
 * so they can be filtered and changed with no signal. An older `period`, and one member's whole history, have reads of their own.
 */
export function useFeeAccounts(academy: Academy, { period, memberId }: { period?: Period; memberId?: string } = {}) {
  const today = dateAt(academy, useNow());
  const isOld = period !== undefined && period < shiftMonths(periodOf(today), -1);
  const query = usePagedRead(feeAccountsRead, { academyId: academy.id, memberId, period: isOld ? period : undefined });
  useEveryPage(query);
  const overlays = useMemo(() => overlaysFor(academy.id, today), [academy.id, today]);
  const accounts = useWithQueuedWrites<Account[]>(useItems(query), overlays);
  return { query, accounts, today, isWhole: query.currentData !== undefined && !query.hasNextPage };
}
