import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/form/SelectField';
import type { FieldBinding } from '@/hooks/useForm';

import { useTimetable } from './useTimetable';

/** Chooses among the owner and the instructors who have accepted. */
export function InstructorField({
  academy,
  value,
  onChange,
  ...field
}: FieldBinding<string | null> & { academy: Academy; label: string }) {
  const { t } = useTranslation();
  const named = useTimetable(academy).timetable?.instructors ?? academy.instructors;
  const offered = named.filter(({ id }) => [value, academy.ownerId, ...academy.instructorIds].includes(id));
  return (
    <SelectField
      {...field}
      hint={academy.role === 'owner' && offered.length <= 1 ? t('classes.instructorHint') : undefined}
      options={[
        { value: '', label: t('classes.noInstructor') },
        ...offered.map(({ id, displayName }) => ({ value: id, label: displayName })),
      ]}
      value={value ?? ''}
      onChange={(id) => onChange(id || null)}
    />
  );
}
