import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Screen } from '@/components/Screen';
import { LoadingRows } from '@/components/States';

import { Deck } from './deckEntry';

export function DeckScreen() {
  return (
    <Screen title={useTranslation().t('nav.deck')} isFixed isFlush>
      <ErrorBoundary>
        <Suspense fallback={<LoadingRows />}>
          <Deck />
        </Suspense>
      </ErrorBoundary>
    </Screen>
  );
}
