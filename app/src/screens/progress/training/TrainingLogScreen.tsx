import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { EntryCard } from '../EntryCard';
import { OwnActivity } from './ActivitySummary';
import { useSessions } from './useTraining';

export function TrainingLogScreen({ navigation }: ScreenProps<'TrainingLog'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { query, sessions } = useSessions();
  return (
    <Screen
      title={t('nav.trainingLog')}
      isFixed
      footer={<Button icon="plus" label={t('training.add')} onPress={() => navigation.navigate('NewSession')} />}
    >
      <PagedList
        query={query}
        items={sessions}
        tabIndex={0}
        header={
          <Card>
            <OwnActivity />
          </Card>
        }
        empty={<EmptyState icon="calendar" title={t('training.empty')} body={t('training.emptyBody')} />}
        renderRow={({ id, type, date, durationMin, notes, isWaiting }) => (
          <EntryCard testID="session" isWaiting={isWaiting} onEdit={() => navigation.navigate('EditSession', { id })}>
            <Text variant="strong">{t(`training.types.${type}`)}</Text>
            <Text variant="caption">
              {format.date(date)} · {t('common.minutes', { value: format.number(durationMin) })}
            </Text>
            {notes ? <Text numberOfLines={3}>{notes}</Text> : null}
          </EntryCard>
        )}
      />
    </Screen>
  );
}
