import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import { lightFormat } from 'date-fns/lightFormat';

export const deviceDate = (instant: Date): CalendarDate => lightFormat(instant, 'yyyy-MM-dd');
export const deviceTime = (instant: Date): string => lightFormat(instant, 'HH:mm');

/** The instant at which the device's clock shows `time` on `date`. */
export const deviceInstant = (date: CalendarDate, time: string): Date => new Date(`${date}T${time}:00`);
