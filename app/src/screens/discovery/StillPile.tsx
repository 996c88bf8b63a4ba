import type { DeckCard } from '@jiu-jitsu/domain/schemas/discovery';
import type { ReactNode } from 'react';

export interface PileProps {
  /** The top one first. */
  cards: readonly DeckCard[];
  renderCard(card: DeckCard): ReactNode;
  onLeft(card: DeckCard): void;
  onRight(card: DeckCard): void;
}

/** The top card, for as long as the swiping code has not downloaded. The buttons do its work. */
export function StillPile({ cards: [top], renderCard }: PileProps) {
  return top ? renderCard(top) : null;
}
