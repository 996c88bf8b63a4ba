import { beltRank, BELTS } from '@jiu-jitsu/domain/belts';
import { useTranslation } from 'react-i18next';

import { BeltWithName } from '@/components/Belt';
import { Button } from '@/components/Button';
import { Card } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useMe } from '@/hooks/useMe';
import type { ScreenProps } from '@/navigation/types';

import { AthleteGate } from '../AthleteGate';
import { Journey } from './Journey';

export function JourneyScreen({ route: { params }, navigation }: ScreenProps<'Journey'>) {
  const { t } = useTranslation();
  const isOwn = params.id === useMe().id;
  return (
    <Screen
      title={t('journey.title')}
      width="form"
      footer={
        isOwn && <Button icon="plus" label={t('journey.add')} onPress={() => navigation.navigate('NewPromotion')} />
      }
    >
      <AthleteGate id={params.id}>
        {(athlete) => {
          const ahead = BELTS.slice(beltRank(athlete.belt) + 1);
          return (
            <>
              <Card title={athlete.displayName}>
                <Journey athleteId={athlete.id} isEditable={isOwn} />
              </Card>
              {isOwn && <Notice text={t('journey.hint')} />}
              {ahead.length > 0 && (
                <Card title={t('journey.ahead')}>
                  {ahead.map((belt) => (
                    <BeltWithName key={belt} belt={belt} />
                  ))}
                </Card>
              )}
            </>
          );
        }}
      </AthleteGate>
    </Screen>
  );
}
