import type { DeckFilters } from '@jiu-jitsu/domain/deck';
import type { DeckCard } from '@jiu-jitsu/domain/schemas/discovery';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useIsRightToLeft } from '@/components/Direction';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { EmptyState, ErrorState, LoadingRows } from '@/components/States';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

import { AthleteCard } from './AthleteCard';
import { DeckFilterSheet } from './DeckFilterSheet';
import { MeetSheet, type MeetScreen } from './MeetSheet';
import { Pile } from './pileEntry';
import type { PileProps } from './StillPile';
import { useDeck, useDeckFilters } from './useDeck';

function countFilters({ belt, minWeightKg, maxWeightKg, minAge, maxAge, style }: DeckFilters): number {
  return [belt, minWeightKg ?? maxWeightKg, minAge ?? maxAge, style].filter((filter) => filter !== undefined).length;
}

export function DeckScreen() {
  const { t } = useTranslation();
  const { number } = useFormat();
  const navigation = useNavigation();
  const isRightToLeft = useIsRightToLeft();
  const [filters, setFilters] = useDeckFilters();
  const [isFiltering, setIsFiltering] = useState(false);
  const [meeting, setMeeting] = useState<DeckCard>();
  const { query, cards, skip, putAway } = useDeck(filters);
  const [top] = cards;
  const filterCount = countFilters(filters);

  const pile: PileProps = {
    cards,
    renderCard: (card) => <AthleteCard card={card} />,
    onLeft: (card) => void skip(card),
    onRight: setMeeting,
  };

  function choose(screen: MeetScreen, { id }: DeckCard): void {
    setMeeting(undefined);
    if (screen !== 'Athlete') putAway(id);
    navigation.navigate(screen, { id });
  }

  function withoutCards() {
    if (query.error && !query.isFetching) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (!query.currentData || query.hasNextPage) return <LoadingRows />;
    return (
      <EmptyState icon="layers" title={t('deck.empty')} body={t('deck.emptyBody')}>
        {filterCount > 0 && <Button kind="outline" label={t('deck.clear')} onPress={() => setFilters({})} />}
      </EmptyState>
    );
  }

  return (
    <Screen title={t('nav.deck')} width="card" isFixed isFlush>
      <ScrollView contentContainerStyle={styles.column}>
        <Row>
          <Text variant="caption" style={styles.fill}>
            {t('deck.hint')}
          </Text>
          <Button
            kind={filterCount > 0 ? 'filled' : 'outline'}
            icon="sliders"
            label={filterCount > 0 ? t('deck.filtersCounted', { value: number(filterCount) }) : t('deck.filters')}
            testID="deck-filters"
            onPress={() => setIsFiltering(true)}
          />
        </Row>
        {top ? (
          <>
            <View style={styles.pile}>
              <Pile {...pile} />
            </View>
            {/* Each button stays on the side of its swipe, in every language. */}
            <Row style={isRightToLeft && styles.reversed}>
              <Button
                kind="outline"
                icon="x"
                label={t('deck.skip')}
                spokenLabel={t('deck.skipNamed', { name: top.displayName })}
                testID="deck-skip"
                onPress={() => skip(top)}
                style={styles.fill}
              />
              <Button
                icon="zap"
                label={t('deck.meet')}
                spokenLabel={t('deck.meetNamed', { name: top.displayName })}
                onPress={() => setMeeting(top)}
                style={styles.fill}
              />
            </Row>
          </>
        ) : (
          withoutCards()
        )}
      </ScrollView>
      {meeting && (
        <MeetSheet
          card={meeting}
          onChoose={(screen) => choose(screen, meeting)}
          onClose={() => setMeeting(undefined)}
        />
      )}
      {isFiltering && (
        <DeckFilterSheet
          filters={filters}
          onClose={(kept) => {
            setIsFiltering(false);
            setFilters(kept);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flexGrow: 1, gap: space.sm, padding: space.md },
  pile: { flex: 1, minHeight: 290, maxHeight: 620 },
  reversed: { flexDirection: 'row-reverse' },
});
