import type { PublicProfile } from '@jiu-jitsu/domain/schemas/athletes';
import { useTranslation } from 'react-i18next';

import { IconLine } from '@/components/IconLine';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/format';

/** What the athlete says of themselves. It takes no room when they say nothing. */
export function ProfileAbout({ athlete: { bio, lessonRate } }: { athlete: PublicProfile }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <>
      {bio !== '' && <Text>{bio}</Text>}
      {lessonRate && (
        <IconLine
          icon="tag"
          tone="info"
          text={t('profile.lessonsAt', { price: money(lessonRate.amount, lessonRate.currency) })}
        />
      )}
    </>
  );
}

/** How many different people the wins and the Oss come from, and the challenges left unsettled. */
export function RecordSources({ athlete: { beatenCount, ossGiverCount, unsettled } }: { athlete: PublicProfile }) {
  const { t } = useTranslation();
  if (beatenCount + ossGiverCount + unsettled === 0) return null;
  return (
    <Stack gap="xxs">
      {beatenCount > 0 && <IconLine icon="award" text={t('sources.wins', { count: beatenCount })} />}
      {ossGiverCount > 0 && <IconLine icon="users" text={t('sources.oss', { count: ossGiverCount })} />}
      {unsettled > 0 && (
        <IconLine icon="alert-circle" tone="warning" text={t('matchup.unsettled', { count: unsettled })} />
      )}
    </Stack>
  );
}
