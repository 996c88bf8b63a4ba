import type { Language } from '@jiu-jitsu/domain/languages';
import { notificationValues, subjectAddress } from '@jiu-jitsu/domain/notifications';
import type { Notification } from '@jiu-jitsu/domain/schemas/notifications';
import escapeHtml from 'escape-html';

import { htmlPage, MUTED_STYLE } from '../mail/html';
import type { Mail } from '../mail/mailer';
import { textOf, translate } from '../translations';
import { unsubscribeAddress } from './unsubscribe';

interface Reader {
  email: string;
  language: Language;
  timeZone: string;
  unsubscribeToken: string;
}

const MOST_LINES = 20;

function lineOf(notification: Notification, { language, timeZone }: Reader) {
  const key = `notifications.kinds.${notification.kind}`;
  const values = notificationValues(notification, language);
  const placeZone = notification.details.timeZone;
  const when = textOf(language, key).includes('{{when}}') ? '' : values.when;
  const zone = values.when && placeZone && placeZone !== timeZone ? `(${placeZone.replaceAll('_', ' ')})` : '';
  return {
    // What a user typed cannot start a line of its own, where it could pass for ours.
    words: translate(language, key, values).replace(/\s+/g, ' '),
    when: [when, zone].filter(Boolean).join(' '),
    address: subjectAddress(notification),
  };
}

/** One mail for all of `notifications`, which come newest first. */
export function writeMail(reader: Reader, notifications: Notification[], publicUrl: string): Mail {
  const text = (key: string, values?: Record<string, string>) => translate(reader.language, key, values);
  const lines = notifications.slice(0, MOST_LINES).map((notification) => lineOf(notification, reader));
  if (notifications.length > MOST_LINES)
    lines.push({ words: text('mail.seeAll'), when: '', address: '/notifications' });
  const subject =
    lines.length === 1 && lines[0]
      ? lines[0].words
      : text('mail.several', { value: notifications.length.toLocaleString(reader.language) });
  const unsubscribeUrl = publicUrl + unsubscribeAddress(reader.unsubscribeToken);

  const paragraphs = lines.map(({ words, when, address }) => [words, when, publicUrl + address].filter(Boolean));
  const links = lines.map(
    ({ words, when, address }) =>
      `<p><a href="${escapeHtml(publicUrl + address)}" style="color:#1A237E;font-weight:600">${escapeHtml(words)}</a><br>${escapeHtml(when)}</p>`,
  );
  const footer = `<p style="${MUTED_STYLE}">${escapeHtml(text('mail.why'))} <a href="${escapeHtml(unsubscribeUrl)}" style="color:inherit">${escapeHtml(text('mail.turnOff'))}</a></p>`;
  return {
    to: reader.email,
    subject,
    text: `${[...paragraphs, ['-- ', text('mail.why'), text('mail.turnOff'), unsubscribeUrl]].map((each) => each.join('\n')).join('\n\n')}\n`,
    html: htmlPage(reader.language, text('app.name'), [...links, footer].join('\n')),
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
      'Content-Language': reader.language,
    },
  };
}
