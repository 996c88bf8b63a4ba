import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { Platform, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

const RESTORE_FRAMES = 8;

/** Props for a list that starts at its top whenever `contentKey` changes, and keeps its place under another screen. */
export function useKeptScroll<Item>(contentKey: string) {
  const navigation = useNavigation();
  const ref = useRef<FlashListRef<Item>>(null);
  const place = useRef({ contentKey, offset: 0 });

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
    if (navigation.isFocused()) place.current.offset = nativeEvent.contentOffset.y;
  }
  return { ref, onScroll };
}
