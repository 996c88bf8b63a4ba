import { SKILLS } from '@jiu-jitsu/domain/ratings';
import type { PublicProfile } from '@jiu-jitsu/domain/schemas/athletes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { skillsRead } from '@/api/ratings';
import { AthletePicker } from '@/components/AthletePicker';
import { Button } from '@/components/Button';
import { Card, Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/States';
import { Text } from '@/components/Text';
import { useMe } from '@/hooks/useMe';
import { useRead } from '@/hooks/useRead';
import type { ScreenProps } from '@/navigation/types';

import { AthleteGate } from '../AthleteGate';
import type { Series } from '../charts/series';
import { SkillLine } from '../charts/SkillLine';
import { SkillRadar } from './SkillRadar';

function WithSeries({ id, children }: { id: string; children(series: Series): ReactNode }) {
  const query = useRead(skillsRead, id);
  const named = ({ displayName }: PublicProfile) => (
    <Loaded query={query}>{(skills) => children({ ...skills, name: displayName })}</Loaded>
  );
  return <AthleteGate id={id}>{named}</AthleteGate>;
}

function Charts({ series }: { series: Series[] }) {
  const { t } = useTranslation();
  const history = series.flatMap((each) => each.history);
  const [first] = history
    .filter(({ means }) => SKILLS.some((skill) => means[skill] !== null))
    .map(({ month }) => month)
    .sort();
  const months = [...new Set(history.map(({ month }) => month))].sort().filter((month) => first && month >= first);
  return (
    <>
      <Card title={series.map(({ name }) => name).join(' / ')}>
        <SkillRadar series={series} />
      </Card>
      {months.length > 0 && (
        <Card title={t('card360.overTime')}>
          <Text variant="caption">{t('card360.overTimeHint')}</Text>
          <Row gap="lg" wraps>
            {SKILLS.map((skill) => (
              <SkillLine key={skill} skill={skill} months={months} series={series} />
            ))}
          </Row>
        </Card>
      )}
    </>
  );
}

export function Card360Screen({ route, navigation }: ScreenProps<'Card360'>) {
  const { t } = useTranslation();
  const me = useMe();
  const { id, versus } = route.params;
  const [isPicking, setIsPicking] = useState(false);

  function compareWith(athleteId: string | undefined) {
    setIsPicking(false);
    navigation.setParams({ versus: athleteId });
  }

  const actions = versus ? (
    <Button kind="outline" icon="x" label={t('card360.stopComparing')} onPress={() => compareWith(undefined)} />
  ) : (
    <>
      <Button icon="users" label={t('card360.compare')} onPress={() => setIsPicking(true)} />
      {id !== me.id && <Button kind="text" label={t('card360.compareWithMe')} onPress={() => compareWith(me.id)} />}
    </>
  );
  return (
    <Screen title={t('card360.title')} footer={actions}>
      <WithSeries id={id}>
        {(own) =>
          versus ? (
            <WithSeries id={versus}>{(other) => <Charts series={[own, other]} />}</WithSeries>
          ) : (
            <Charts series={[own]} />
          )
        }
      </WithSeries>
      {isPicking && (
        <AthletePicker
          title={t('card360.compare')}
          excludedIds={[id]}
          onPick={(athlete) => compareWith(athlete.id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
