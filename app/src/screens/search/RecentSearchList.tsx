import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { Button, IconButton } from '@/components/Button';
import { Row } from '@/components/Layout';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';

import { forgetSearches, recentKey, useRecentSearches, type RecentSearch } from './recentSearches';

/** What stands in place of the results until something is asked. */
export function RecentSearchList({ onPick }: { onPick(search: RecentSearch): void }) {
  const { t } = useTranslation();
  const searches = useRecentSearches();
  if (searches.length === 0) {
    return <EmptyState icon="search" title={t('search.startTitle')} body={t('search.startBody')} />;
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Row style={styles.heading}>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('search.recent')}
        </Text>
        <Button kind="text" label={t('common.clear')} spokenLabel={t('search.clearRecent')} onPress={forgetSearches} />
      </Row>
      {searches.map((search) => {
        const key = recentKey(search);
        const [text = '', detail] = [search.q, search.region?.label].filter(Boolean);
        return (
          <Row key={key} gap="xxs">
            <ActionRow
              icon={search.q ? 'clock' : 'map-pin'}
              label={text}
              detail={detail}
              testID="recent-search"
              onPress={() => onPick(search)}
              style={styles.search}
            />
            <IconButton
              icon="x"
              label={t('search.removeRecent', { text })}
              onPress={() => forgetSearches((each) => recentKey(each) === key)}
            />
          </Row>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  search: { flex: 1, paddingHorizontal: 0 },
});
