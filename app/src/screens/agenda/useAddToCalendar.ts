import { linkCalendarEntry } from '@/api/agenda';
import { showFailure } from '@/components/Toasts';
import { useWrite } from '@/hooks/useWrite';
import { openFileAt } from '@/utils/sharing';

/** Hands one meetup or class to the device's calendar, as a file that the system opens. */
export function useAddToCalendar(): (id: string) => Promise<void> {
  const { submit } = useWrite(linkCalendarEntry);
  return async (id) => {
    const outcome = await submit(id);
    if (outcome.state === 'refused') showFailure(outcome.failure);
    if (outcome.state === 'saved') await openFileAt(outcome.reply.url);
  };
}
