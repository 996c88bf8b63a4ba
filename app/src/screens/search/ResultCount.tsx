import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, Platform } from 'react-native';

import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors } from '@/constants/theme';
import type { AthleteSearch } from '@/hooks/useAthleteSearch';

/** How many were found, also told to screen readers. */
export function ResultCount({ search: { athletes, answered, hasMore, isLoading } }: { search: AthleteSearch }) {
  const { t } = useTranslation();
  const count = athletes.length;
  const text = answered ? t(hasMore ? 'search.countMore' : 'search.count', { count }) : '';

  useEffect(() => {
    // iOS has no live regions.
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <Row gap="xs" grows>
      <Text variant="caption" role="status" aria-live="polite" testID="search-count">
        {text}
      </Text>
      {isLoading && <ActivityIndicator size="small" color={colors.brand} aria-label={t('search.searching')} />}
    </Row>
  );
}
