import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Props for a list that starts at its top whenever `contentKey` changes. */
export function useScrollToTop<Item>(contentKey: string) {
  const ref = useRef<FlashListRef<Item>>(null);
  const shownKey = useRef(contentKey);
  const [scrolledKey, setScrolledKey] = useState<string | null>(null);

  useLayoutEffect(() => {
    if (shownKey.current === contentKey) return;
    shownKey.current = contentKey;
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [contentKey]);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setScrolledKey(nativeEvent.contentOffset.y > 0 ? contentKey : null);
  }

  // Until its next scroll event, the list takes the old content's offset for a place in the new one.
  const isReturningToTop = scrolledKey !== null && scrolledKey !== contentKey;
  return { ref, onScroll, ...(isReturningToTop && { onEndReached: undefined }) };
}
