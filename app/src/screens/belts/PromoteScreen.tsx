import { PROMOTIONS_AT_ONCE } from '@jiu-jitsu/domain/coaching';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { Member } from '@jiu-jitsu/domain/schemas/members';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Chip } from '@/components/form/ChoiceField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormFooter } from '@/components/form/FormFooter';
import { SearchField } from '@/components/form/SearchField';
import { Row, Stack } from '@/components/Layout';
import { Divider } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState, ErrorState, LoadingRows } from '@/components/States';
import { Text } from '@/components/Text';
import { useSettledText } from '@/hooks/useSettledText';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { useMatchingMembers, useRoster } from '../academies/members/useRoster';
import { WithAcademy } from '../academies/WithAcademy';
import { PromotionRow } from './PromotionRow';
import { usePromotions } from './usePromotions';

interface PromoteProps {
  academy: Academy;
  roster: ReturnType<typeof useRoster>;
  /** The one member to promote, when the screen was opened from their page. */
  only?: Member;
  draftKey?: string;
}

/** Narrows the roster by name, to children, or to those who were at the latest class. */
function useNarrowed(academyId: string, members: Member[]) {
  const { t } = useTranslation();
  const format = useFormat();
  const typing = useSettledText();
  const [isChildren, setIsChildren] = useState(false);
  const [isLatest, setIsLatest] = useState(false);
  const latest = members.reduce(
    (date, { lastAttendedOn }) => (lastAttendedOn && lastAttendedOn > date ? lastAttendedOn : date),
    '',
  );
  const shown = useMatchingMembers(academyId, members, typing.settled).filter(
    (member) => (!isChildren || member.isChild) && (!isLatest || member.lastAttendedOn === latest),
  );
  const search = <SearchField label={t('promote.search')} typing={typing} />;
  const chips = (
    <>
      {latest !== '' && (
        <Chip
          label={t('promote.trainedOn', { date: format.date(latest, { day: 'numeric', month: 'short' }) })}
          isSelected={isLatest}
          onPress={() => setIsLatest(!isLatest)}
        />
      )}
      <Chip label={t('promote.children')} isSelected={isChildren} onPress={() => setIsChildren(!isChildren)} />
    </>
  );
  return { shown, search, chips };
}

function Promote({ academy, roster: { query, members }, only, draftKey }: PromoteProps) {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { form, save, isBusy, count, isTooMany, setRank, pickAll } = usePromotions(academy, members, only, draftKey);
  const { shown, search, chips } = useNarrowed(academy.id, members);
  const header = (
    <Stack gap="sm">
      <Text variant="caption">{t('promote.hint')}</Text>
      <Row gap="xs" style={{ alignItems: 'flex-start' }}>
        {!only && <Stack grows>{search}</Stack>}
        <Stack grows>
          <DateTimeField mode="date" label={t('training.date')} {...form.field('date')} />
        </Stack>
      </Row>
      {!only && (
        <Row gap="xs" wraps>
          {chips}
          {shown.length > 1 && <Button kind="text" label={t('promote.pickAll')} onPress={() => pickAll(shown)} />}
        </Row>
      )}
    </Stack>
  );
  const footer = (
    <>
      {isTooMany && <Notice tone="danger" text={t('promote.tooMany', { limit: number(PROMOTIONS_AT_ONCE.max) })} />}
      <FormFooter
        label={count > 0 ? t('promote.submit', { count }) : t('promote.one')}
        failure={form.failure}
        disabled={count === 0 || isTooMany}
        isBusy={isBusy}
        onPress={save}
      />
    </>
  );
  return (
    <Screen title={t('promote.title')} width="form" isFixed footer={footer}>
      <PagedList
        query={query}
        items={only ? [only] : shown}
        extraData={form.values.ranks}
        header={header}
        empty={<EmptyState icon="users" title={t('promote.nobody')} />}
        ItemSeparatorComponent={Divider}
        renderRow={(member) => (
          <PromotionRow
            member={member}
            rank={form.values.ranks[member.id]}
            isOpen={Boolean(only)}
            onChange={(rank) => setRank(member, rank)}
          />
        )}
      />
    </Screen>
  );
}

export function PromoteScreen({ route: { params } }: ScreenProps<'Promote'>) {
  const title = useTranslation().t('promote.title');
  const roster = useRoster(params.id);
  const { error, refetch, currentData, hasNextPage } = roster.query;
  const only = roster.members.find(({ id }) => id === params.memberId);
  // The form starts with that member picked, so it waits for their page of the roster.
  if (params.memberId && !only && (!currentData || hasNextPage)) {
    return <Screen title={title}>{error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingRows />}</Screen>;
  }
  return (
    <WithAcademy id={params.id} title={title} least="coach">
      {(academy) => <Promote academy={academy} roster={roster} only={only} draftKey={params.draft} />}
    </WithAcademy>
  );
}
