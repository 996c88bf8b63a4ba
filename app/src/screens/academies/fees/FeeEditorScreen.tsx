import { ACADEMY_LIMITS } from '@jiu-jitsu/domain/academy';
import { firstChangeable } from '@jiu-jitsu/domain/feeMonths';
import { periodOf } from '@jiu-jitsu/domain/fees';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { setFee } from '@/api/fees';
import { Button } from '@/components/Button';
import { FormFooter } from '@/components/form/FormFooter';
import { useHomeCurrency } from '@/components/form/MoneyFields';
import { SearchField } from '@/components/form/SearchField';
import { Row, Stack } from '@/components/Layout';
import { Divider } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState, Loaded } from '@/components/States';
import { Text } from '@/components/Text';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSettledText } from '@/hooks/useSettledText';
import { useWrite } from '@/hooks/useWrite';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { PersonRow } from '../classes/PersonRow';
import { usePeople, type Person } from '../classes/usePeople';
import { useMatchingMembers } from '../members/useRoster';
import { WithAcademy } from '../WithAcademy';
import { FeeFields } from './FeeFields';
import { useFeeAccounts } from './useFeeAccounts';
import { useFeeForm } from './useFeeForm';

type Params = ScreenProps<'FeeEditor'>['route']['params'];
type Loads = { books: ReturnType<typeof useFeeAccounts>; roster: ReturnType<typeof usePeople> };

const chosenAs = ({ id, name }: Person) => ({ id, displayName: name });

function FeeEditor({ academy, params, books, roster }: Loads & { academy: Academy; params: Params }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { accounts, today } = books;
  const { submit, isBusy, draft } = useWrite(setFee, params.draft);
  const homeCurrency = useHomeCurrency();
  const feeForm = useFeeForm(today, {
    currency: accounts[0]?.months.at(-1)?.currency ?? homeCurrency,
    members: roster.people.filter(({ id }) => id === params.memberId).map(chosenAs),
    ...draft,
  });
  const { form, from, checked } = feeForm;
  const leave = useLeaveGuard(form.isDirty);
  const typing = useSettledText();
  const list = useRef<FlashListRef<Person>>(null);

  const fees = useMemo(
    () => new Map(accounts.map(({ id, months }) => [id, firstChangeable(months, periodOf(today))])),
    [accounts, today],
  );
  const found = useMatchingMembers(academy.id, roster.people, typing.settled);
  const { members } = form.values;
  const chosenIds = new Set(members.map(({ id }) => id));
  // Choosing all leaves alone whoever has a fee, such as a discount, and whoever only follows or owns the academy.
  const withoutFee = found.filter(
    ({ id, athleteId, isOnRoster }) =>
      isOnRoster && athleteId !== academy.ownerId && !fees.get(id) && !chosenIds.has(id),
  );
  const choose = (people: Person[]) => form.set({ members: [...members, ...people.map(chosenAs)] });

  async function save() {
    const limit = ACADEMY_LIMITS.membersAtOnce;
    const tooMany = members.length > limit ? { code: 'too_many', limit } : undefined;
    const terms = checked(members.length === 0 ? { code: 'too_few', limit: 1 } : tooMany);
    const outcome = terms && (await submit({ academyId: academy.id, members, from, ...terms }));
    if (outcome && outcome.state !== 'refused') return leave();
    if (outcome) form.refuse(outcome.failure);
    // The fields are above a long list.
    list.current?.scrollToTop();
  }

  function row(person: Person) {
    const fee = fees.get(person.id);
    const isChosen = chosenIds.has(person.id);
    const pays = fee && t(isChosen ? 'fees.replaces' : 'fees.pays', { amount: format.money(fee.amount, fee.currency) });
    return (
      <PersonRow
        person={person}
        detail={pays ?? (person.isOnRoster ? '' : t('fees.followerOffer'))}
        isChecked={isChosen}
        onChange={() =>
          isChosen ? form.set({ members: members.filter(({ id }) => id !== person.id) }) : choose([person])
        }
      />
    );
  }

  const header = (
    <Stack>
      <FeeFields {...feeForm} />
      <SearchField typing={typing} label={t('attendance.find')} problem={form.problems.members} />
      <Row gap="xxs" wraps>
        <Text variant="strong" aria-live="polite" style={{ flexGrow: 1 }}>
          {t('fees.chosen', { value: format.number(members.length) })}
        </Text>
        {members.length > 0 && (
          <Button kind="text" label={t('common.clear')} onPress={() => form.set({ members: [] })} />
        )}
        <Button
          kind="text"
          label={t('fees.chooseAll')}
          disabled={withoutFee.length === 0 || roster.query.hasNextPage}
          onPress={() => choose(withoutFee)}
        />
      </Row>
    </Stack>
  );

  return (
    <Screen
      title={t('fees.add')}
      width="form"
      isFixed
      footer={<FormFooter failure={form.failure} isBusy={isBusy} onPress={save} />}
    >
      <PagedList
        ref={list}
        query={roster.query}
        items={found}
        header={header}
        renderRow={row}
        ItemSeparatorComponent={Divider}
        empty={<EmptyState icon="users" title={t('attendance.nobody')} body={t('attendance.nobodyBody')} />}
      />
    </Screen>
  );
}

/** The form opens once it is known who is on the roster and who has a fee. */
function LoadFeeEditor({ academy, params }: { academy: Academy; params: Params }) {
  const title = useTranslation().t('fees.add');
  const books = useFeeAccounts(academy);
  const roster = usePeople(academy.id);
  const isRosterWhole = roster.query.currentData !== undefined && !roster.query.hasNextPage;
  const [hasOpened, setHasOpened] = useState(false);
  if (!hasOpened && books.isWhole && isRosterWhole) setHasOpened(true);
  if (hasOpened) return <FeeEditor academy={academy} params={params} books={books} roster={roster} />;
  return (
    <Screen title={title}>
      <Loaded query={{ ...(books.isWhole ? roster.query : books.query), currentData: undefined }}>{() => null}</Loaded>
    </Screen>
  );
}

export function FeeEditorScreen({ route: { params } }: ScreenProps<'FeeEditor'>) {
  return (
    <WithAcademy id={params.id} title={useTranslation().t('fees.add')} least="owner">
      {(academy) => <LoadFeeEditor academy={academy} params={params} />}
    </WithAcademy>
  );
}
