import type { RootState, Thunk } from '.';

/** Work that a store never runs twice at once. Started while it runs, it runs once more afterwards. */
export function oneAtATime(work: Thunk): () => Thunk {
  const isWantedAgain = new WeakMap<() => RootState, boolean>();
  return () => async (dispatch, getState, extra) => {
    if (isWantedAgain.has(getState)) return void isWantedAgain.set(getState, true);
    try {
      do {
        isWantedAgain.set(getState, false);
        await work(dispatch, getState, extra);
      } while (isWantedAgain.get(getState));
    } finally {
      isWantedAgain.delete(getState);
    }
  };
}
