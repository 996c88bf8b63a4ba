import { ACADEMY_LIMITS } from '@jiu-jitsu/domain/academy';
import type { AthleteSummary } from '@jiu-jitsu/domain/schemas/athletes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AthletePicker } from '@/components/AthletePicker';
import { AthleteRow } from '@/components/AthleteRow';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useMe } from '@/hooks/useMe';

interface InstructorFieldsProps {
  value: AthleteSummary[];
  /** Those who have accepted. */
  listedIds: string[];
  onChange(instructors: AthleteSummary[]): void;
}

export function InstructorFields({ value, listedIds, onChange }: InstructorFieldsProps) {
  const { t } = useTranslation();
  const me = useMe();
  const [isPicking, setIsPicking] = useState(false);
  const ids = value.map(({ id }) => id);
  const isFull = value.length >= ACADEMY_LIMITS.instructors;

  function add(athlete: AthleteSummary): void {
    setIsPicking(false);
    onChange([...value, athlete]);
  }

  return (
    <Card title={t('academy.instructors')} gap="sm">
      {value.map((athlete) => (
        <AthleteRow
          key={athlete.id}
          athlete={athlete}
          trailing={
            <IconButton
              icon="x"
              label={t('academy.removeNamed', { name: athlete.displayName })}
              onPress={() => onChange(value.filter((each) => each !== athlete))}
            />
          }
        >
          {athlete.id !== me.id && !listedIds.includes(athlete.id) && (
            <Text variant="caption" tone="warning">
              {t('academy.shownOnceAccepted')}
            </Text>
          )}
        </AthleteRow>
      ))}
      <Button
        kind="outline"
        icon="user-plus"
        label={t('academy.addInstructor')}
        disabled={isFull}
        onPress={() => setIsPicking(true)}
      />
      {!isFull && !ids.includes(me.id) && <Button kind="text" label={t('academy.addSelf')} onPress={() => add(me)} />}
      {isPicking && (
        <AthletePicker
          title={t('academy.addInstructor')}
          excludedIds={ids}
          onPick={add}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}
