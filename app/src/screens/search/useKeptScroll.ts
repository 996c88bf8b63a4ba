import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { Platform, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

const RESTORE_FRAMES = 8;

/** Props for a list that starts at its top whenever `contentKey` changes, and keeps its place under another screen. */
export function useKeptScroll<Item>(contentKey: string) {
  const navigation = useNavigation();
  const ref = useRef<FlashListRef<Item>>(null);
  const place = useRef({ contentKey, offset: 0 });
  const [scrolledKey, setScrolledKey] = useState<string | null>(null);

  useLayoutEffect(() => {
    if (place.current.contentKey === contentKey) return;
    place.current = { contentKey, offset: 0 };
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [contentKey]);

  useFocusEffect(
    useCallback(() => {
      const { offset } = place.current;
      if (Platform.OS !== 'web' || offset === 0) return;
      // A browser gives a covered screen no size, and the list takes a few frames to measure its rows again.
      let frame = 0;
      function restore(framesLeft: number): void {
        ref.current?.scrollToOffset({ offset, animated: false });
        if (framesLeft > 0) frame = requestAnimationFrame(() => restore(framesLeft - 1));
      }
      restore(RESTORE_FRAMES);
      return () => cancelAnimationFrame(frame);
    }, []),
  );

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (!navigation.isFocused()) return;
    place.current.offset = nativeEvent.contentOffset.y;
    setScrolledKey(place.current.offset > 0 ? contentKey : null);
  }

  // Until its next scroll event, the list takes the old content's offset for a place in the new one.
  const isReturningToTop = scrolledKey !== null && scrolledKey !== contentKey;
  return { ref, onScroll, ...(isReturningToTop && { onEndReached: undefined }) };
}
