import type { PublicProfile } from '@jiu-jitsu/domain/schemas/athletes';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card, Row } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { useMe } from '@/hooks/useMe';
import { useFormat } from '@/i18n/format';
import { methodName } from '@/i18n/methodName';
import type { ScreenProps } from '@/navigation/types';
import type { Shown } from '@/store/outbox/overlays';

import { AthleteGate } from '../AthleteGate';
import { EntryCard } from '../EntryCard';
import { Tally } from '../Figures';
import { useFights, type ShownFight } from './useFights';

const TONES = { win: 'success', loss: 'danger', draw: 'warning' } as const;

function FightCard({ fight, isOwn }: { fight: Shown<ShownFight>; isOwn: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, challengeId, opponentId, result, date, event } = fight;
  const isNamed = !challengeId || opponentId;
  const unnamed = t(fight.isOpponentUnder18 ? 'profile.under18' : 'record.deletedAthlete');
  const method = challengeId ? methodName(fight.method) : fight.method;

  return (
    <EntryCard
      testID="fight"
      edge={TONES[result]}
      isWaiting={fight.isWaiting}
      onEdit={isOwn && !challengeId ? () => navigation.navigate('EditFight', { id }) : undefined}
    >
      <Text variant="strong">{isNamed ? fight.opponentName : unnamed}</Text>
      <Text variant="caption">{[format.date(date), method, event].filter(Boolean).join(' · ')}</Text>
      <Row gap="xs" wraps>
        <Badge tone={TONES[result]} label={t(`record.results.${result}`)} />
        {challengeId ? <Badge tone="info" label={t('record.challenge')} /> : <Badge label={t('record.selfLogged')} />}
      </Row>
    </EntryCard>
  );
}

function Fights({ athlete, isOwn }: { athlete: PublicProfile; isOwn: boolean }) {
  const { t } = useTranslation();
  const { query, fights, selfLogged } = useFights(athlete.id);
  const { wins, losses, draws } = athlete;
  return (
    <PagedList
      query={query}
      items={fights}
      tabIndex={0}
      header={
        <Card title={athlete.displayName}>
          <Tally caption={t('record.challenges')} totals={{ wins, losses, draws }} />
          {query.currentData && <Tally caption={t('record.selfLogged')} totals={selfLogged} />}
        </Card>
      }
      empty={<EmptyState icon="award" title={t('record.empty')} body={isOwn ? t('record.emptyBody') : undefined} />}
      renderRow={(fight) => <FightCard fight={fight} isOwn={isOwn} />}
    />
  );
}

export function RecordScreen({ route, navigation }: ScreenProps<'Record'>) {
  const { t } = useTranslation();
  const me = useMe();
  const id = route.params?.id ?? me.id;
  const isOwn = id === me.id;
  return (
    <Screen
      title={t('nav.record')}
      isFixed
      footer={isOwn && <Button icon="plus" label={t('record.add')} onPress={() => navigation.navigate('NewFight')} />}
    >
      <AthleteGate id={id}>{(athlete) => <Fights athlete={athlete} isOwn={isOwn} />}</AthleteGate>
    </Screen>
  );
}
