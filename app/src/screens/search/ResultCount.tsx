import type { SearchResult } from '@jiu-jitsu/domain/schemas/search';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, Platform, StyleSheet } from 'react-native';

import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors } from '@/constants/theme';
import type { Search } from '@/hooks/useSearch';

/** How many were found, also told to screen readers. */
export function ResultCount({ search: { items, answered, hasMore, isLoading } }: { search: Search<SearchResult> }) {
  const { t } = useTranslation();
  const count = items.length;
  const text = answered ? t(hasMore ? 'search.countMore' : 'search.count', { count }) : '';

  useEffect(() => {
    // iOS has no live regions.
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <Row gap="xs" style={styles.line}>
      <Text variant="caption" role="status" aria-live="polite" testID="search-count">
        {text}
      </Text>
      {isLoading && <ActivityIndicator size="small" color={colors.brand} aria-label={t('search.searching')} />}
    </Row>
  );
}

// As high as the spinner, so that the results do not move while it shows.
const styles = StyleSheet.create({ line: { minHeight: 20 } });
