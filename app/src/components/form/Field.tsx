import type { Problem } from '@jiu-jitsu/domain/problems';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, fonts, radii, space, tones } from '@/constants/theme';
import { describeProblem } from '@/i18n/describe';
import { useAnnouncement } from '@/utils/announce';

import { Stack } from '../Layout';
import { useRevealed } from '../ProblemScroller';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** A string is shown as it is. */
  problem?: Problem | string;
}

/** The label above a control, and its hint or its error below. */
export function Field({ label, hint, problem, children }: FieldProps & { children: ReactNode }) {
  const ref = useRevealed(Boolean(problem));
  const problemText = typeof problem === 'object' ? describeProblem(problem) : problem;
  useAnnouncement(problemText && `${label}: ${problemText}`);
  return (
    <Stack ref={ref} collapsable={false} gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {problem ? (
        <Text variant="caption" tone="danger" role="alert" aria-live="polite">
          {problemText}
        </Text>
      ) : hint ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
    </Stack>
  );
}

export const controlStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingHorizontal: space.md,
    backgroundColor: colors.field,
    borderColor: colors.fieldLine,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  // Below 16, Safari on iPhones zooms the page at every focus.
  text: { fontFamily: fonts.body, fontSize: 16, color: colors.text },
  invalid: { borderColor: tones.danger.solid },
});
