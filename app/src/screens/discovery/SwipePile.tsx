import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Badge } from '@/components/Badge';
import { motionMs, space } from '@/constants/theme';

import type { PileProps } from './StillPile';

interface SwipeCardProps {
  /** Cards below the top one are only drawn, which loads their photos. */
  isOnTop: boolean;
  onLeft(): void;
  onRight(): void;
  children: ReactNode;
}

const CARDS_DRAWN = 3;
const DECISIVE_PIXELS = 100;
/** A flick counts for as far as it would travel in this time. */
const FLICK_SECONDS = 0.08;
const OFF_SCREEN = 600;

function SwipeCard({ isOnTop, onLeft, onRight, children }: SwipeCardProps) {
  const { t } = useTranslation();
  const x = useSharedValue(0);

  const pan = Gesture.Pan()
    .withTestId(isOnTop ? 'deck-swipe' : 'deck-waiting')
    .enabled(isOnTop)
    .activeOffsetX([-10, 10])
    .onUpdate(({ translationX }) => x.set(translationX))
    .onEnd(({ translationX, velocityX }, isComplete) => {
      const isDeliberate = isComplete && Math.abs(translationX) > DECISIVE_PIXELS / 2;
      const reach = isDeliberate ? translationX + velocityX * FLICK_SECONDS : 0;
      if (translationX < 0 && reach < -DECISIVE_PIXELS) {
        x.set(
          withTiming(-OFF_SCREEN, { duration: motionMs.quick }, () => {
            scheduleOnRN(onLeft);
          }),
        );
        return;
      }
      // The card returns under the sheet that opens, and leaves only once a choice is made there.
      x.set(withTiming(0, { duration: motionMs.normal }));
      if (translationX > 0 && reach > DECISIVE_PIXELS) scheduleOnRN(onRight);
    });

  const card = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }, { rotate: `${x.get() / 25}deg` }] }));
  const meet = useAnimatedStyle(() => ({ opacity: Math.min(1, Math.max(0, x.get() / DECISIVE_PIXELS)) }));
  const skip = useAnimatedStyle(() => ({ opacity: Math.min(1, Math.max(0, -x.get() / DECISIVE_PIXELS)) }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View
        aria-hidden={!isOnTop}
        aria-live={isOnTop ? 'polite' : 'off'}
        testID={isOnTop ? 'deck-card' : undefined}
        style={[StyleSheet.absoluteFill, card]}
      >
        {children}
        <Animated.View aria-hidden style={[styles.stamp, meet]}>
          <Badge tone="success" icon="zap" label={t('deck.meet')} />
        </Animated.View>
        <Animated.View aria-hidden style={[styles.stamp, skip]}>
          <Badge tone="danger" icon="x" label={t('deck.skip')} />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

export function SwipePile({ cards, renderCard, onLeft, onRight }: PileProps) {
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      {cards
        .slice(0, CARDS_DRAWN)
        .reverse()
        .map((card) => (
          <SwipeCard
            key={card.id}
            isOnTop={card === cards[0]}
            onLeft={() => onLeft(card)}
            onRight={() => onRight(card)}
          >
            {renderCard(card)}
          </SwipeCard>
        ))}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  stamp: { position: 'absolute', top: space.xl, alignSelf: 'center', transform: [{ scale: 1.6 }] },
});
