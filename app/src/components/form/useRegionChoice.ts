import type { Region } from '@jiu-jitsu/domain/schemas/regions';
import { useState } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';

import { regionSuggestionsRead } from '@/api/regions';
import { useRead } from '@/hooks/useRead';
import { useSettledText } from '@/hooks/useSettledText';
import { useUntilNext } from '@/hooks/useUntilNext';

const ARROW_STEPS: Record<string, number | undefined> = { ArrowDown: 1, ArrowUp: -1 };

/** What is typed into a region field, its suggestions, and the one that Enter would choose. */
export function useRegionChoice(value: Region | null, onChange: (region: Region | null) => void, kind?: 'city') {
  const typing = useSettledText();
  // A chosen region replaces what was typed, also when it was chosen from outside the field.
  const [chosenId, setChosenId] = useState(value?.id);
  if (value?.id !== chosenId) {
    setChosenId(value?.id);
    if (value) typing.settle('');
  }

  const isOpen = !value && typing.settled !== '';
  const query = useRead(regionSuggestionsRead, { q: typing.settled, kind }, { skip: !isOpen });
  const suggestions = useUntilNext(isOpen ? query.currentData?.items : undefined, isOpen && !query.error);
  const [moved, setMoved] = useState({ suggestions, index: 0 });
  const activeIndex = moved.suggestions === suggestions ? moved.index : 0;

  return {
    typing,
    isOpen,
    query,
    suggestions,
    activeIndex,

    type(text: string): void {
      typing.setText(text);
      if (value) onChange(null);
    },

    /** Chooses only among suggestions for the text as it now stands; otherwise asks for them at once. */
    submit(): void {
      const active = isOpen && !typing.isSettling ? query.currentData?.items[activeIndex] : undefined;
      if (active) onChange(active);
      else typing.settle(typing.text);
    },

    pressKey(event: TextInputKeyPressEvent): void {
      const { key, isComposing } = event.nativeEvent as { key: string; isComposing?: boolean };
      // An input method uses these keys for its own candidates.
      if (!isOpen || isComposing) return;
      if (key === 'Escape') typing.settle('');
      const step = ARROW_STEPS[key];
      if (!step || !suggestions?.length) return;
      event.preventDefault();
      setMoved({ suggestions, index: (activeIndex + step + suggestions.length) % suggestions.length });
    },
  };
}
