import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { asFailure, isUnreachable } from '@/api/failure';
import { activityRead } from '@/api/training';
import { Row, Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Loaded } from '@/components/States';
import { Text } from '@/components/Text';
import { useRead } from '@/hooks/useRead';

import { Heatmap } from '../charts/Heatmap';
import { Figure } from '../Figures';
import { useOwnActivity, type ShownActivity } from './useTraining';

type DayOpening = Pick<ComponentProps<typeof Heatmap>, 'openDay' | 'onOpenDay'>;

function ActivitySummary({ today, days, currentStreak, bestStreak, ...opening }: ShownActivity & DayOpening) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Row gap="xs" wraps>
        <Figure
          tone={currentStreak > 0 ? 'success' : undefined}
          label={t('training.currentStreak')}
          value={t('training.weeks', { count: currentStreak })}
        />
        <Figure label={t('training.bestStreak')} value={t('training.weeks', { count: bestStreak })} />
      </Row>
      <Heatmap today={today} days={days} openDay={opening.openDay} onOpenDay={opening.onOpenDay} />
    </Stack>
  );
}

export function OwnActivity(opening: DayOpening) {
  const { t } = useTranslation();
  const { query, activity } = useOwnActivity();
  const failure = asFailure(query.error);
  if (query.currentData || !failure || !isUnreachable(failure)) {
    return <Loaded query={query}>{() => <ActivitySummary {...activity} {...opening} />}</Loaded>;
  }
  return (
    <>
      <ActivitySummary {...activity} {...opening} />
      <Notice tone="warning" text={t('training.notLoaded')} />
    </>
  );
}

export function AthleteActivity({ athleteId }: { athleteId: string }) {
  const { t } = useTranslation();
  const query = useRead(activityRead, athleteId);
  return (
    <Loaded query={query}>
      {(activity) =>
        activity.bestStreak > 0 ? (
          <ActivitySummary {...activity} />
        ) : (
          <Text variant="caption">{t('training.empty')}</Text>
        )
      }
    </Loaded>
  );
}
