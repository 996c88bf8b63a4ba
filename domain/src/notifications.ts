import type { Language } from './languages';
import type { Notification, NotificationDetails } from './schemas/notifications';

/** What a switch in Settings covers. */
export const NOTIFICATION_TOPICS = ['invites', 'challenges', 'messages', 'academies', 'classes', 'fees'] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

/** With `mail` off, notifications stay in the app. */
export const ALERT_SWITCHES = [...NOTIFICATION_TOPICS, 'mail'] as const;
export type AlertSwitch = (typeof ALERT_SWITCHES)[number];

interface Subject {
  topic: NotificationTopic;
  /** The screen that shows it. An alert and a mailed link both open this address. */
  address(id: string, details: NotificationDetails): string;
  /** Each is worded by the text `notifications.kinds.<kind>`. */
  kinds: readonly string[];
}

/** Everything that a notification can be about. */
const SUBJECTS = {
  invite: {
    topic: 'invites',
    address: (id) => `/invites/${id}`,
    kinds: [
      'invite_received',
      'invite_accepted',
      'invite_declined',
      'invite_rescheduled',
      'invite_cancelled',
      'invite_completed',
      'invite_expired',
      'invite_withdrawn',
      'invite_time_accepted',
      'invite_time_declined',
      'invite_time_kept',
      'invite_reminder',
      'invite_place_moved',
      'invite_place_lost',
    ],
  },
  challenge: {
    topic: 'challenges',
    address: (id) => `/challenges/${id}`,
    kinds: [
      'challenge_received',
      'challenge_accepted',
      'challenge_declined',
      'challenge_cancelled',
      'challenge_result_submitted',
      'challenge_result_reminder',
      'challenge_disputed',
      'challenge_completed',
      'challenge_expired',
      'challenge_withdrawn',
      'challenge_not_held',
      'challenge_ruled_out',
      'challenge_reminder',
      'challenge_place_moved',
      'challenge_place_lost',
    ],
  },
  // These open the list of notifications, since the meetup's own screen would tell a block from a deletion.
  lost_invite: { topic: 'invites', address: () => '/notifications', kinds: ['invite_called_off'] },
  lost_challenge: { topic: 'challenges', address: () => '/notifications', kinds: ['challenge_called_off'] },
  belt: {
    topic: 'academies',
    address: (id) => `/athletes/${id}/journey`,
    kinds: ['belt_confirmed', 'promotion_offered'],
  },
  chat: { topic: 'messages', address: (id) => `/chat/${id}`, kinds: ['message'] },
  academy: {
    topic: 'academies',
    address: (id) => `/academies/${id}`,
    kinds: [
      'member_offered',
      'member_admitted',
      'membership_ended',
      'coach_named',
      'instructor_asked',
      'instructor_listed',
      'handover_offered',
      'handover_accepted',
      'handover_declined',
    ],
  },
  roster: {
    topic: 'academies',
    address: (id) => `/academies/${id}/members`,
    kinds: ['join_requested', 'member_joined', 'member_left', 'offer_declined'],
  },
  deleted_academy: { topic: 'academies', address: () => '/academies', kinds: ['academy_deleted'] },
  lesson: {
    topic: 'classes',
    address: (_, { academyId = '', date }) => `/academies/${encodeURIComponent(academyId)}/schedule?date=${date}`,
    kinds: [
      'lesson_cancelled',
      'lesson_cancelled_with_note',
      'lesson_restored',
      'lesson_moved',
      'lesson_instructor_changed',
      'lesson_changed',
    ],
  },
  fee: { topic: 'fees', address: (id) => `/academies/${id}/my-fees`, kinds: ['fee_set', 'fee_changed', 'fee_overdue'] },
} as const satisfies Record<string, Subject>;

export type SubjectType = keyof typeof SUBJECTS;
export type NotificationKind = (typeof SUBJECTS)[SubjectType]['kinds'][number];

export const SUBJECT_TYPES = Object.keys(SUBJECTS) as SubjectType[];
export const NOTIFICATION_KINDS = SUBJECT_TYPES.flatMap<NotificationKind>((type) => SUBJECTS[type].kinds);

const TYPE_BY_KIND = Object.fromEntries(
  SUBJECT_TYPES.flatMap((type) => SUBJECTS[type].kinds.map((kind) => [kind, type])),
) as Record<NotificationKind, SubjectType>;

export const subjectTypeOf = (kind: NotificationKind): SubjectType => TYPE_BY_KIND[kind];

export const topicOf = (kind: NotificationKind): NotificationTopic => SUBJECTS[subjectTypeOf(kind)].topic;

export function subjectAddress({ kind, subjectId, details }: Pick<Notification, 'kind' | 'subjectId' | 'details'>) {
  // A newer server may send a kind that this app does not know.
  const subject: Subject | undefined = SUBJECTS[subjectTypeOf(kind)];
  return subject?.address(encodeURIComponent(subjectId), details) ?? '/notifications';
}

/** What a notification's text may name, written in the reader's language. The app and the mail share it. */
export function notificationValues({ actor, details }: Pick<Notification, 'actor' | 'details'>, language: Language) {
  const { academy, title, note, date, time, period, amount, currency } = details;
  // Dates and times are the place's own wall clock, so no zone may shift them.
  const written = (instant: string, parts: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(language, { calendar: 'gregory', timeZone: 'UTC', ...parts }).format(new Date(instant));
  const day = { weekday: 'short', day: 'numeric', month: 'short' } as const;
  return {
    name: actor?.displayName,
    academy,
    title,
    note,
    when:
      date &&
      (time ? written(`${date}T${time}:00Z`, { ...day, hour: 'numeric', minute: '2-digit' }) : written(date, day)),
    month: period && written(`${period}-01`, { month: 'long', year: 'numeric' }),
    amount: currency && amount?.toLocaleString(language, { style: 'currency', currency, maximumFractionDigits: 4 }),
  };
}
