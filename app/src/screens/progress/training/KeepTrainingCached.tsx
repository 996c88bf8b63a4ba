import { useActivityQuery, useTrainingLogInfiniteQuery } from '@/api/training';
import { useMe } from '@/hooks/useMe';

/** Sessions are often logged where there is no signal, so the log and the streak are fetched before they are opened. */
export function KeepTrainingCached() {
  useActivityQuery(useMe().id);
  useTrainingLogInfiniteQuery();
  return null;
}
