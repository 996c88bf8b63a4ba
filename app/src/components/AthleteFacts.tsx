import type { PublicProfile } from '@jiu-jitsu/domain/schemas/athletes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWeight } from '@/hooks/useWeight';

import { Badge } from './Badge';
import { Row } from './Layout';

interface AthleteFactsProps {
  athlete: Pick<PublicProfile, 'weightKg' | 'age' | 'style'>;
  /** More badges. */
  children?: ReactNode;
}

export function AthleteFacts({ athlete: { weightKg, age, style }, children }: AthleteFactsProps) {
  const { t } = useTranslation();
  const weight = useWeight();
  return (
    <Row gap="xs" wraps>
      <Badge label={weight.format(weightKg)} />
      <Badge label={age === null ? t('profile.under18') : t('profile.age', { count: age })} />
      <Badge label={t(`styles.${style}`)} />
      {children}
    </Row>
  );
}
