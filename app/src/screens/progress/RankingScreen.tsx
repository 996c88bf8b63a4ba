import { RANKING_METRICS, type RankingMetric } from '@jiu-jitsu/domain/record';
import type { Region } from '@jiu-jitsu/domain/schemas/regions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { rankingRead } from '@/api/record';
import { AthleteRow } from '@/components/AthleteRow';
import { ChoiceField } from '@/components/form/ChoiceField';
import { RegionField } from '@/components/form/RegionField';
import { Row, Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { radii, space, tones } from '@/constants/theme';
import { useMe } from '@/hooks/useMe';
import { useRead } from '@/hooks/useRead';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { Figure } from './Figures';

const ELSEWHERE = 'elsewhere';

export function RankingScreen({ navigation }: ScreenProps<'Ranking'>) {
  const { t } = useTranslation();
  const { number } = useFormat();
  const me = useMe();
  const [choice, setChoice] = useState(me.region);
  const [elsewhere, setElsewhere] = useState<Region | null>(null);
  const [by, setBy] = useState<RankingMetric>('oss');
  const region = choice === ELSEWHERE ? elsewhere?.id : choice;
  const query = useRead(rankingRead, { region, by }, { skip: !region });
  const ranking = query.currentData;

  // A city and its state often share a name, so a namesake says which it is.
  const ownRegions = me.regions.map(({ id, name, kind }, index) => ({
    value: id,
    label: me.regions[index - 1]?.name === name ? `${name} (${t(`regionField.kinds.${kind}`)})` : name,
  }));
  const standing = ranking?.own ? (
    <Figure
      value={t('ranking.own', { position: number(ranking.own.position) })}
      label={`${t(`ranking.${by}`)} · ${number(ranking.own.score)}`}
    />
  ) : (
    ranking && me.regions.some(({ id }) => id === region) && <Notice text={t(`ranking.unranked.${by}`)} />
  );

  return (
    <Screen title={t('nav.ranking')} isFixed footer={standing}>
      <PagedList
        query={{
          ...query,
          currentData: region ? ranking && { pages: [ranking] } : { pages: [] },
          hasNextPage: false,
          fetchNextPage: query.refetch,
        }}
        items={ranking?.items ?? []}
        header={
          <Stack gap="sm">
            <ChoiceField
              label={t('ranking.region')}
              options={[...ownRegions, { value: ELSEWHERE, label: t('ranking.elsewhere') }]}
              value={choice}
              onChange={setChoice}
            />
            {choice === ELSEWHERE && (
              <RegionField label={t('ranking.elsewhere')} value={elsewhere} onChange={setElsewhere} />
            )}
            <ChoiceField
              label={t('ranking.by')}
              options={RANKING_METRICS.map((value) => ({ value, label: t(`ranking.${value}`) }))}
              value={by}
              onChange={setBy}
            />
          </Stack>
        }
        empty={
          region ? <EmptyState icon="bar-chart-2" title={t('ranking.empty')} body={t('ranking.emptyBody')} /> : <></>
        }
        renderRow={(athlete) => (
          <Row testID="ranked" gap="xs" style={[styles.row, athlete.id === me.id && styles.own]}>
            <Text variant="heading" tone="brand" isCentered style={styles.position}>
              {number(athlete.position)}
            </Text>
            <Stack grows>
              <AthleteRow
                athlete={athlete}
                onPress={() => navigation.navigate('Athlete', { id: athlete.id })}
                trailing={<Text variant="heading">{number(athlete.score)}</Text>}
              />
            </Stack>
          </Row>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingEnd: space.sm, borderRadius: radii.md },
  own: { backgroundColor: tones.brand.tint },
  position: { minWidth: 32 },
});
