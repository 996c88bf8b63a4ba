import { NOTIFICATION_TOPICS } from './notifications';

/** With `mail` off, notifications stay in the app. */
export const ALERT_SWITCHES = [...NOTIFICATION_TOPICS, 'mail'] as const;
export type AlertSwitch = (typeof ALERT_SWITCHES)[number];
