import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Failure } from '@/api/failure';
import { radii, space, tones, type Tone } from '@/constants/theme';
import { describeFailure } from '@/i18n/describe';
import { useAnnouncement } from '@/utils/announce';

import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
  testID?: string;
}

export function Notice({
  text,
  tone = 'info',
  icon = tone === 'info' ? 'info' : 'alert-circle',
  children,
  testID,
}: NoticeProps) {
  useAnnouncement(tone === 'danger' ? text : undefined);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live={tone === 'danger' ? 'polite' : undefined}
      testID={testID}
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} size={18} color={tones[tone].ink} />
      <Stack gap="xs" grows>
        <Text variant="caption" tone={tone}>
          {text}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}

export function FailureNotice({ failure }: { failure: Failure | null | undefined }) {
  return failure ? <Notice tone="danger" text={describeFailure(failure)} /> : null;
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: space.sm, borderRadius: radii.md },
});
