import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { asFailure, isUnreachable } from '@/api/failure';
import { radii, space, tones, type Tone } from '@/constants/theme';
import { describeFailure } from '@/i18n/describe';

import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  body?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, tone, children }: EmptyStateProps) {
  return (
    <Stack gap="sm" style={styles.empty}>
      <IconTile name={icon} tone={tone} size={56} />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {body ? (
        <Text variant="caption" isCentered>
          {body}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const failure = asFailure(error);
  if (!failure) return null;
  if (failure.status === 404) return <EmptyState icon="slash" title={t('common.notAvailable')} />;
  const words = isUnreachable(failure)
    ? ({ icon: 'wifi-off', tone: 'warning', title: t('common.offlineTitle'), body: t('common.notCached') } as const)
    : ({
        icon: 'alert-triangle',
        tone: 'danger',
        title: t('common.loadFailed'),
        body: describeFailure(failure),
      } as const);
  return (
    <EmptyState {...words}>
      <Button kind="outline" icon="refresh-cw" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

export function LoadingRows({ count = 4 }: { count?: number }) {
  return (
    <Stack role="progressbar" aria-label={useTranslation().t('common.loading')} style={styles.loading}>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index}>
          <View style={[styles.block, { width: 48, height: 48 }]} />
          <Stack gap="xs" grows>
            <View style={[styles.block, { width: '60%' }]} />
            <View style={[styles.block, { width: '35%' }]} />
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

interface LoadedProps<Data> {
  query: { currentData?: Data; error?: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** A query's loading, error and offline states. What the server now calls unavailable is never shown from memory. */
export function Loaded<Data>({ query: { currentData, error, refetch }, children }: LoadedProps<Data>) {
  if (currentData !== undefined && asFailure(error)?.status !== 404) return children(currentData);
  return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingRows />;
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingVertical: space.xl, paddingHorizontal: space.md },
  loading: { paddingVertical: space.xs },
  block: { height: 12, borderRadius: radii.pill, backgroundColor: tones.brand.tint },
});
