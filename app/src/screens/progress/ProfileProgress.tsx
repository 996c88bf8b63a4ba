import type { PublicProfile } from '@jiu-jitsu/domain/schemas/athletes';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { skillsRead } from '@/api/ratings';
import { Button } from '@/components/Button';
import { Card } from '@/components/Layout';
import { Loaded } from '@/components/States';
import { useMe } from '@/hooks/useMe';
import { useRead } from '@/hooks/useRead';

import { Journey } from '../belts/Journey';
import { RecordSources } from '../profile/ProfileFacts';
import { Tally } from './Figures';
import { RateButton } from './RateButton';
import { SkillRadar } from './skills/SkillRadar';
import { AthleteActivity, OwnActivity } from './training/ActivitySummary';
import { useOpenRatings } from './useOpenRatings';

function RatePartner({ athleteId }: { athleteId: string }) {
  const open = useOpenRatings().ratings.filter(({ partner }) => partner.id === athleteId);
  // The oldest closes first.
  const rating = open.filter(({ isWaiting }) => !isWaiting).at(-1) ?? open[0];
  return rating ? <RateButton rating={rating} /> : null;
}

export function ProfileProgress({ athlete }: { athlete: PublicProfile }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id, displayName } = athlete;
  const isOwn = id === useMe().id;
  const skills = useRead(skillsRead, id);

  return (
    <>
      {!isOwn && <RatePartner athleteId={id} />}
      <Card title={t('nav.record')}>
        <Tally caption={t('record.challenges')} totals={athlete} />
        <RecordSources athlete={athlete} />
        <Button kind="text" label={t('record.open')} onPress={() => navigate('Record', isOwn ? undefined : { id })} />
      </Card>
      <Card title={t('card360.title')}>
        <Loaded query={skills}>{(card) => <SkillRadar series={[{ ...card, name: displayName }]} />}</Loaded>
        <Button kind="text" label={t('card360.open')} onPress={() => navigate('Card360', { id })} />
      </Card>
      <Card title={t('training.title')}>
        {isOwn ? <OwnActivity /> : <AthleteActivity athleteId={id} />}
        {isOwn && <Button kind="text" label={t('training.open')} onPress={() => navigate('TrainingLog')} />}
      </Card>
      <Card title={t('journey.title')}>
        <Journey athleteId={id} />
        <Button kind="text" label={t('journey.open')} onPress={() => navigate('Journey', { id })} />
      </Card>
    </>
  );
}
