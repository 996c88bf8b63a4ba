import { createContext, useContext, useLayoutEffect, useSyncExternalStore } from 'react';

type Activity = 'unsaved' | 'saving' | 'uploading';

/** The key of the screen that a part is on. Onboarding and sign-in, which stand alone, have none. */
export const ScreenKeyContext = createContext('');

const underWay = new Set<{ screenKey: string; activity: Activity }>();
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Lets a form's parts tell its leave guard what they are doing, however deep in the screen they sit. */
export function useReportActivity(activity: Activity, isActive: boolean): void {
  const screenKey = useContext(ScreenKeyContext);
  useLayoutEffect(() => {
    if (!isActive) return;
    const report = { screenKey, activity };
    underWay.add(report);
    listeners.forEach((listener) => listener());
    return () => {
      underWay.delete(report);
      listeners.forEach((listener) => listener());
    };
  }, [screenKey, activity, isActive]);
}

export function useFormActivity(activity: Activity): boolean {
  const screenKey = useContext(ScreenKeyContext);
  return useSyncExternalStore(subscribe, () =>
    [...underWay].some((report) => report.screenKey === screenKey && report.activity === activity),
  );
}

export const hasUnsavedForm = () => [...underWay].some(({ activity }) => activity === 'unsaved');

export const isAnyFormActive = () => underWay.size > 0;
