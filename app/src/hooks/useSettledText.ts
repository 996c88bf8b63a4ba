import { LIMITS } from '@jiu-jitsu/domain/limits';
import { checkText } from '@jiu-jitsu/domain/problems';
import { tidyLine } from '@jiu-jitsu/domain/text';
import { useCallback, useEffect, useState } from 'react';

export const DEBOUNCE_MS = 300;

function searchable(text: string): string {
  const line = tidyLine(text);
  return checkText(line, LIMITS.searchText) ? '' : line;
}

/**
 * The text of a field that searches as one types. `text` is never rewritten, which would interrupt an
 * input method. `settled` follows it once typing pauses, tidied, and is empty while it is outside the limits.
 */
export function useSettledText(initial = '') {
  const [text, setText] = useState(initial);
  const [settled, setSettled] = useState(() => searchable(initial));

  useEffect(() => {
    const timer = setTimeout(() => setSettled(searchable(text)), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  /** Sets the text and settles it with no wait, as Enter does. Gives what it settled as. */
  const settle = useCallback((next: string) => {
    setText(next);
    setSettled(searchable(next));
    return searchable(next);
  }, []);

  const problem = checkText(tidyLine(text), LIMITS.searchText);
  return {
    text,
    setText,
    settled,
    settle,
    isSettling: searchable(text) !== settled,
    isTooShort: problem?.code === 'too_short',
    problem: problem?.code === 'too_long' ? problem : undefined,
  };
}

export type SettledText = ReturnType<typeof useSettledText>;
