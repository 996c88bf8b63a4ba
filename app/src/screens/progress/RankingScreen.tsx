import { BELTS, type Belt } from '@jiu-jitsu/domain/belts';
import { RANKING_METRICS, type RankingMetric } from '@jiu-jitsu/domain/record';
import type { Region } from '@jiu-jitsu/domain/schemas/regions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { rankingRead } from '@/api/record';
import { RegionField } from '@/components/form/RegionField';
import { SelectField } from '@/components/form/SelectField';
import { IconLine } from '@/components/IconLine';
import { Row, Stack } from '@/components/Layout';
import { Divider } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { useMe } from '@/hooks/useMe';
import { useRead } from '@/hooks/useRead';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { Podium, PODIUM_SIZE, RankedRow } from './RankingRows';

const ELSEWHERE = 'elsewhere';
const ALL_BELTS = 'all';

export function RankingScreen({ navigation }: ScreenProps<'Ranking'>) {
  const { t } = useTranslation();
  const { number } = useFormat();
  const me = useMe();
  const [choice, setChoice] = useState(me.region);
  const [elsewhere, setElsewhere] = useState<Region | null>(null);
  const [by, setBy] = useState<RankingMetric>('oss');
  const [beltChoice, setBeltChoice] = useState<Belt | typeof ALL_BELTS>(ALL_BELTS);
  const region = choice === ELSEWHERE ? elsewhere?.id : choice;
  const belt = beltChoice === ALL_BELTS ? undefined : beltChoice;
  const query = useRead(rankingRead, { region, by, belt }, { skip: !region });
  const ranking = query.currentData;
  const athletes = ranking?.items ?? [];
  const open = (id: string) => navigation.navigate('Athlete', { id });

  // A city and its state often share a name, so a namesake says which it is.
  const ownRegions = me.regions.map(({ id, name, kind }, index) => ({
    value: id,
    label: me.regions[index - 1]?.name === name ? `${name} (${t(`regionField.kinds.${kind}`)})` : name,
  }));
  const couldBeRanked = me.regions.some(({ id }) => id === region) && (!belt || belt === me.belt);
  const standing = ranking?.own ? (
    <Row style={{ justifyContent: 'space-between' }}>
      <Text variant="strong">{t('ranking.own', { position: number(ranking.own.position) })}</Text>
      <Text variant="action" tone="brand">{`${t(`ranking.${by}`)} · ${number(ranking.own.score)}`}</Text>
    </Row>
  ) : (
    ranking && couldBeRanked && <Notice text={t(`ranking.unranked.${by}`)} />
  );

  const header = (
    <Stack gap="sm">
      <SegmentedControl
        label={t('ranking.by')}
        options={RANKING_METRICS.map((value) => ({ value, label: t(`ranking.${value}`) }))}
        value={by}
        onChange={setBy}
      />
      <Row gap="xs">
        <Stack grows>
          <SelectField<string>
            label={t('ranking.region')}
            options={[...ownRegions, { value: ELSEWHERE, label: t('ranking.elsewhere') }]}
            value={choice}
            onChange={setChoice}
          />
        </Stack>
        <Stack grows>
          <SelectField<typeof beltChoice>
            label={t('profile.belt')}
            options={[
              { value: ALL_BELTS, label: t('ranking.allBelts') },
              ...BELTS.map((value) => ({ value, label: t(`belts.${value}`) })),
            ]}
            value={beltChoice}
            onChange={setBeltChoice}
          />
        </Stack>
      </Row>
      {choice === ELSEWHERE && <RegionField label={t('ranking.elsewhere')} value={elsewhere} onChange={setElsewhere} />}
      <IconLine icon="info" text={t(`ranking.counting.${by}`)} />
      {athletes.length > 0 && <Podium athletes={athletes} unit={t(`ranking.${by}`)} onOpen={open} />}
    </Stack>
  );

  return (
    <Screen title={t('nav.ranking')} width="form" isFixed footer={standing}>
      <PagedList
        query={{
          ...query,
          currentData: region ? ranking && { pages: [ranking] } : { pages: [] },
          hasNextPage: false,
          fetchNextPage: query.refetch,
        }}
        items={athletes.slice(PODIUM_SIZE)}
        header={header}
        empty={
          region && athletes.length === 0 ? (
            <EmptyState icon="bar-chart-2" title={t('ranking.empty')} body={t('ranking.emptyBody')} />
          ) : (
            <></>
          )
        }
        ItemSeparatorComponent={Divider}
        renderRow={(athlete) => <RankedRow athlete={athlete} onOpen={open} />}
      />
    </Screen>
  );
}
