import { dateAt } from '@jiu-jitsu/domain/localTime';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { AthleteSummary } from '@jiu-jitsu/domain/schemas/athletes';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormFooter } from '@/components/form/FormFooter';
import { SearchField } from '@/components/form/SearchField';
import { Card, Row, Stack } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNow } from '@/hooks/useNow';
import { useSettledText } from '@/hooks/useSettledText';
import type { ScreenProps } from '@/navigation/types';

import { CheckRow } from '../CheckRow';
import { useFollowers } from '../useFollowers';
import { WithAcademy } from '../WithAcademy';
import { FeeFields } from './FeeFields';
import { useFeeForm } from './useFeeForm';

function FeeEditor({ academy, draftKey }: { academy: Academy; draftKey?: string }) {
  const { t } = useTranslation();
  const today = dateAt(academy, useNow());
  const { form, periods, save, isBusy } = useFeeForm(academy.id, today, undefined, draftKey);
  const leave = useLeaveGuard(form.isDirty);
  const typing = useSettledText();
  const { query, followers } = useFollowers(academy.id, typing.settled);
  const { members } = form.values;
  const chosenIds = new Set(members.map(({ id }) => id));
  const unchosen = followers.filter(({ id }) => !chosenIds.has(id));

  const choose = (athletes: AthleteSummary[]) => form.set({ members: [...members, ...athletes] });
  const drop = (athleteId: string) => form.set({ members: members.filter(({ id }) => id !== athleteId) });

  const list = useRef<FlashListRef<AthleteSummary>>(null);
  async function saveAndLeave() {
    if (await save()) leave();
    // The fields are above a long list.
    else list.current?.scrollToTop();
  }

  const header = (
    <Stack>
      <Card>
        <FeeFields form={form} periods={periods} />
      </Card>
      <SearchField
        typing={typing}
        label={t('academy.findFollower')}
        hint={t('fees.replacesHint')}
        problem={form.problems.members}
      />
      <Row gap="xs" wraps>
        <Text variant="strong" aria-live="polite" style={{ flexGrow: 1 }}>
          {t('fees.chosen', { count: members.length })}
        </Text>
        {members.length > 0 && (
          <Button kind="text" label={t('common.clear')} onPress={() => form.set({ members: [] })} />
        )}
        <Button
          kind="text"
          label={t('fees.chooseAll')}
          disabled={unchosen.length === 0 || query.hasNextPage}
          onPress={() => choose(unchosen)}
        />
      </Row>
    </Stack>
  );

  return (
    <Screen
      title={t('fees.add')}
      width="form"
      isFixed
      footer={<FormFooter failure={form.failure} isBusy={isBusy} onPress={saveAndLeave} />}
    >
      <PagedList
        ref={list}
        query={query}
        items={followers}
        header={header}
        renderRow={(athlete) => (
          <CheckRow
            athlete={athlete}
            isChecked={chosenIds.has(athlete.id)}
            onChange={(isChosen) => (isChosen ? choose([athlete]) : drop(athlete.id))}
          />
        )}
        empty={<EmptyState icon="users" title={t('academy.noFollowers')} body={t('academy.noFollowersBody')} />}
      />
    </Screen>
  );
}

export function FeeEditorScreen({ route: { params } }: ScreenProps<'FeeEditor'>) {
  return (
    <WithAcademy id={params.id} title={useTranslation().t('fees.add')} isForOwner>
      {(academy) => <FeeEditor academy={academy} draftKey={params.draft} />}
    </WithAcademy>
  );
}
