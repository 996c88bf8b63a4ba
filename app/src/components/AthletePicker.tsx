import type { AthleteSummary } from '@jiu-jitsu/domain/schemas/athletes';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { searchRead } from '@/api/search';
import { useSearch } from '@/hooks/useSearch';
import { useMe } from '@/hooks/useMe';
import { useSettledText } from '@/hooks/useSettledText';

import { AthleteRow } from './AthleteRow';
import { Button } from './Button';
import { SearchField } from './form/SearchField';
import { Stack } from './Layout';
import { Sheet } from './Overlay';
import { EmptyState, ErrorState, LoadingRows } from './States';
import { Text } from './Text';

interface AthletePickerProps {
  title: string;
  /** The caller closes the sheet. */
  onPick(athlete: AthleteSummary): void;
  onClose(): void;
  /** Athletes not to offer, such as those chosen already. */
  excludedIds?: readonly string[];
}

/** A sheet that finds one athlete by name. Until a name is typed, it offers the reader's own city. */
export function AthletePicker({ title, onPick, onClose, excludedIds = [] }: AthletePickerProps) {
  const { t } = useTranslation();
  const city = useMe().region;
  const typing = useSettledText();
  const { query, items: athletes } = useSearch(
    searchRead,
    typing.settled ? { q: typing.settled } : { q: '', region: city },
  );
  const offered = athletes.filter(({ id }) => !excludedIds.includes(id));

  function foot() {
    if (query.error && !query.isFetching) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (!query.currentData) return <LoadingRows />;
    if (query.hasNextPage) {
      return (
        <Button kind="text" label={t('search.showMore')} isBusy={query.isFetching} onPress={query.fetchNextPage} />
      );
    }
    return offered.length > 0 ? null : (
      <EmptyState icon="search" title={t('search.noMatchTitle')} body={t('search.noMatchBody')} />
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField
        typing={typing}
        label={t('search.name')}
        placeholder={t('search.namePlaceholder')}
        testID="picker-name"
      />
      <Stack gap="xs" style={styles.results}>
        {offered.map((athlete) => (
          <AthleteRow key={athlete.id} athlete={athlete} onPress={() => onPick(athlete)} testID="picker-result">
            <Text variant="caption">{athlete.regionLabel}</Text>
          </AthleteRow>
        ))}
        {foot()}
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Tall enough that the field does not jump as results come and go.
  results: { minHeight: 640 },
});
