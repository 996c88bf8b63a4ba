import type { PublicProfile } from '@jiu-jitsu/domain/schemas/athletes';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { skillsRead } from '@/api/ratings';
import { IconButton } from '@/components/Button';
import { Row, Stack } from '@/components/Layout';
import { Loaded } from '@/components/States';
import { Text } from '@/components/Text';
import { colors, space, TOUCH_SIZE } from '@/constants/theme';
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

interface PartProps {
  title: string;
  /** The label and action of the button that opens the part's own screen. */
  open?: [label: string, onPress: () => void];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Part({ title, open, style, children }: PartProps) {
  return (
    <Stack gap="xs" style={style}>
      <Row style={styles.title}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {open && <IconButton icon="chevron-right" label={open[0]} onPress={open[1]} />}
      </Row>
      {children}
    </Stack>
  );
}

/** What the athlete has done. A part with nothing in it is a line that says how to fill it. */
export function ProfileProgress({ athlete }: { athlete: PublicProfile }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id, displayName, wins, losses, draws } = athlete;
  const isOwn = id === useMe().id;
  const skills = useRead(skillsRead, id);

  return (
    <>
      {!isOwn && <RatePartner athleteId={id} />}
      <Part title={t('training.title')} open={isOwn ? [t('training.open'), () => navigate('TrainingLog')] : undefined}>
        {isOwn ? (
          <OwnActivity onOpenDay={(date) => navigate('TrainingLog', { date })} />
        ) : (
          <AthleteActivity athleteId={id} />
        )}
      </Part>
      <Row gap="xl" wraps style={styles.columns}>
        <Stack style={styles.column}>
          <Part title={t('nav.record')} open={[t('record.open'), () => navigate('Record', isOwn ? undefined : { id })]}>
            <Tally caption={t('record.challenges')} totals={athlete} />
            {isOwn && wins + losses + draws === 0 && <Text variant="caption">{t('record.howToFill')}</Text>}
            <RecordSources athlete={athlete} />
          </Part>
          <Part title={t('journey.title')} open={[t('journey.open'), () => navigate('Journey', { id })]}>
            <Journey athleteId={id} />
          </Part>
        </Stack>
        <Part
          title={t('card360.title')}
          open={[t('card360.open'), () => navigate('Card360', { id })]}
          style={styles.column}
        >
          <Loaded query={skills}>
            {(card) =>
              card.ratingCount > 0 ? (
                <SkillRadar series={[{ ...card, name: displayName }]} />
              ) : (
                <Text variant="caption">{t('card360.tooFew')}</Text>
              )
            }
          </Loaded>
        </Part>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'space-between',
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  columns: { alignItems: 'flex-start', rowGap: space.md },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
