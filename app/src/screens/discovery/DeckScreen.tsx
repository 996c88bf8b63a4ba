import type { DeckFilters } from '@jiu-jitsu/domain/deck';
import type { DeckCard } from '@jiu-jitsu/domain/schemas/discovery';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { useIsRightToLeft } from '@/components/Direction';
import { Row, Stack } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { EmptyState, ErrorState, LoadingRows } from '@/components/States';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useHome } from '@/hooks/useHome';
import { useMe } from '@/hooks/useMe';
import { useFormat } from '@/i18n/format';

import { AthleteCard } from './AthleteCard';
import { DeckFilterSheet } from './DeckFilterSheet';
import { DeckOrigin } from './DeckOrigin';
import { EmptyPlaceActions } from './EmptyPlaceActions';
import { MeetSheet, type MeetScreen } from './MeetSheet';
import { Pile } from './pileEntry';
import type { PileProps } from './StillPile';
import { useDeck, useDeckChoices } from './useDeck';

/** Below this window height the cards are compact. */
const TALL = 760;
const LEAST_PILE_HEIGHT = 360;

function countFilters({ minWeightKg, maxWeightKg, minAge, maxAge, ...others }: DeckFilters): number {
  return [minWeightKg ?? maxWeightKg, minAge ?? maxAge, ...Object.values(others)].filter(
    (filter) => filter !== undefined,
  ).length;
}

export function DeckScreen() {
  const { t } = useTranslation();
  const { number } = useFormat();
  const navigation = useNavigation();
  const isRightToLeft = useIsRightToLeft();
  const { height, fontScale } = useWindowDimensions();
  const { filters, setFilters, city, setCity } = useDeckChoices();
  const [isFiltering, setIsFiltering] = useState(false);
  const [meeting, setMeeting] = useState<DeckCard>();
  const { query, cards, skip } = useDeck(filters, city);
  const [top] = cards;
  const filterCount = countFilters(filters);
  const homeCity = useHome().city;
  const hasPosition = useMe().location !== null;
  const centreOf = city?.name ?? (hasPosition ? undefined : homeCity.name);

  const pile: PileProps = {
    cards,
    renderCard: (card) => <AthleteCard card={card} centreOf={centreOf} isCompact={height < TALL} />,
    onLeft: (card) => void skip(card),
    onRight: setMeeting,
  };

  function choose(screen: MeetScreen, { id }: DeckCard): void {
    setMeeting(undefined);
    navigation.navigate(screen, { id });
  }

  function withoutCards() {
    if (query.error && !query.isFetching) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (!query.currentData || query.hasNextPage) return <LoadingRows />;
    return (
      <EmptyState icon="layers" title={t('deck.empty')} body={t('deck.emptyBody')}>
        {filterCount > 0 ? (
          <Button kind="outline" label={t('deck.clear')} onPress={() => setFilters({})} />
        ) : (
          <EmptyPlaceActions />
        )}
      </EmptyState>
    );
  }

  return (
    <Screen title={t('nav.deck')} width="card" isFixed isFlush>
      <Row gap="xs" style={styles.top}>
        <DeckOrigin city={city} isFromCentre={centreOf !== undefined} onChange={setCity} />
        <Button
          kind={filterCount > 0 ? 'filled' : 'outline'}
          icon="sliders"
          label={filterCount > 0 ? t('deck.filtersCounted', { value: number(filterCount) }) : t('deck.filters')}
          testID="deck-filters"
          onPress={() => setIsFiltering(true)}
        />
      </Row>
      <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={styles.column}>
        {top ? (
          <View style={{ flex: 1, minHeight: LEAST_PILE_HEIGHT * fontScale }}>
            <Pile {...pile} />
          </View>
        ) : (
          withoutCards()
        )}
      </ScrollView>
      {top && (
        <Stack gap="xs" style={styles.actions}>
          {/* Each button stays on the side of its swipe, in every language. */}
          <Row style={isRightToLeft && styles.reversed}>
            <Button
              kind="outline"
              icon="x"
              label={t('deck.skip')}
              spokenLabel={t('deck.skipNamed', { name: top.displayName })}
              testID="deck-skip"
              onPress={() => skip(top)}
              style={styles.action}
            />
            <Button
              icon="zap"
              label={t('deck.meet')}
              spokenLabel={t('deck.meetNamed', { name: top.displayName })}
              onPress={() => setMeeting(top)}
              style={styles.action}
            />
          </Row>
          {height >= TALL && (
            <Text variant="caption" isCentered>
              {t('deck.hint')}
            </Text>
          )}
        </Stack>
      )}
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
  top: { paddingHorizontal: space.md, paddingTop: space.xs },
  scroller: { maxHeight: 640 },
  column: { flexGrow: 1, paddingHorizontal: space.md, paddingVertical: space.xs },
  actions: { paddingHorizontal: space.md, paddingTop: space.xxs, paddingBottom: space.xs },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs },
  reversed: { flexDirection: 'row-reverse' },
});
