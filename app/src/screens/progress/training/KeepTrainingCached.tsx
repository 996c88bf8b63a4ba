import { activityRead, trainingLogRead } from '@/api/training';
import { useMe } from '@/hooks/useMe';
import { usePagedRead, useRead } from '@/hooks/useRead';

/** Sessions are often logged where there is no signal, so the log and the streak are fetched before they are opened. */
export function KeepTrainingCached() {
  useRead(activityRead, useMe().id);
  usePagedRead(trainingLogRead);
  return null;
}
