import { beltRank, BELTS } from '@jiu-jitsu/domain/belts';
import type { PublicProfile } from '@jiu-jitsu/domain/schemas/athletes';
import { useTranslation } from 'react-i18next';

import { removeConfirmation } from '@/api/belts';
import { BeltWithName } from '@/components/Belt';
import { Button } from '@/components/Button';
import { confirm } from '@/components/ConfirmDialog';
import { Card, Row, Stack } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/types';

import { AthleteGate } from '../progress/AthleteGate';
import { BeltStatus } from './BeltStatus';
import { Journey } from './Journey';
import { PromotionOffers } from './PromotionOffers';

function OwnConfirmation({ isConfirmed }: { isConfirmed: boolean }) {
  const { t } = useTranslation();
  const { run, isBusy } = useWrite(removeConfirmation);
  const action = t('confirmation.remove');
  async function remove() {
    if (await confirm({ title: action, body: t('confirmation.removeBody'), action })) await run();
  }
  if (!isConfirmed) return <Text variant="caption">{t('confirmation.howToAsk')}</Text>;
  return (
    <Row>
      <Button kind="outline" label={action} isBusy={isBusy} onPress={remove} />
    </Row>
  );
}

function BeltsAhead({ athlete }: { athlete: PublicProfile }) {
  const { t } = useTranslation();
  const ahead = BELTS.slice(beltRank(athlete.belt) + 1);
  if (ahead.length === 0) return null;
  return (
    <Stack gap="xs">
      <Text variant="label" role="heading" aria-level={2}>
        {t('journey.ahead')}
      </Text>
      {ahead.map((belt) => (
        <BeltWithName key={belt} belt={belt} />
      ))}
    </Stack>
  );
}

export function JourneyScreen({ route: { params }, navigation }: ScreenProps<'Journey'>) {
  const { t } = useTranslation();
  const isOwn = params.id === useMe().id;
  return (
    <Screen
      title={t('journey.title')}
      width="form"
      footer={
        isOwn && (
          <Button
            kind="outline"
            icon="plus"
            label={t('journey.add')}
            onPress={() => navigation.navigate('NewPromotion')}
          />
        )
      }
    >
      <AthleteGate id={params.id}>
        {(athlete) => (
          <>
            {isOwn && <PromotionOffers />}
            <Stack gap="xs">
              <Text variant="title" role="heading" aria-level={2}>
                {athlete.displayName}
              </Text>
              <BeltWithName belt={athlete.belt} stripes={athlete.stripes} isLarge />
              <BeltStatus athlete={athlete} />
              {isOwn && <OwnConfirmation isConfirmed={athlete.beltConfirmed} />}
            </Stack>
            <Card gap="sm">
              <Journey athleteId={athlete.id} isEditable={isOwn} />
            </Card>
            {isOwn && <Text variant="caption">{t('journey.hint')}</Text>}
            <BeltsAhead athlete={athlete} />
          </>
        )}
      </AthleteGate>
    </Screen>
  );
}
