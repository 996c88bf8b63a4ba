import { dialled } from '@jiu-jitsu/domain/academy';
import type { Language } from '@jiu-jitsu/domain/languages';
import { decimalsOf } from '@jiu-jitsu/domain/money';
import type { Lesson } from '@jiu-jitsu/domain/timetable';
import escapeHtml from 'escape-html';

import { dropInOf } from '../academies/present';
import type { AcademyRow } from '../academies/tables';
import { OPEN_APP_ATTRIBUTE, type PublicPage } from '../http/publicPages';
import { regionLabel } from '../regions/gazetteer';
import { translate } from '../translations';

interface Shown {
  academy: AcademyRow;
  photos: string[];
  lessons: Lesson[];
  language: Language;
  /** Empty without `PUBLIC_URL`. */
  origin: string;
}

const STYLE = `
main{max-width:640px;margin:0 auto;padding:16px 16px 0;font:15px/1.45 Inter,system-ui,sans-serif;color:#1A1A1A;overflow-wrap:anywhere}
main *{box-sizing:border-box;margin:0;padding:0}
main header{padding:44px 20px 20px;border-radius:20px;background:#6D4C41;color:#fff}
main .photos+header{padding:12px 0 0;background:none;color:inherit}
main h1{font:800 26px/1.25 Montserrat,system-ui,sans-serif}
main h2{margin-top:28px;font-size:18px}
main h3{margin-top:16px;font-size:13px;color:#6D4C41}
main a{display:inline-block;padding-block:11px;margin-block:-11px;color:#1A237E}
main small,main dt{display:block;font-size:13px;font-weight:400;color:#6D6D6D}
main li,main dl div{padding-block:10px;border-bottom:1px solid #E6DFDD}
main li{display:flex;gap:12px}
main time{flex:none;min-width:72px;font-weight:600}
main .cancelled{color:#C62828}
main .photos{display:flex;gap:8px;overflow-x:auto;scroll-snap-type:x mandatory}
main img{flex:1 0 85%;min-width:0;height:240px;object-fit:cover;border-radius:20px;scroll-snap-align:start}
main footer{position:sticky;bottom:0;margin-top:20px;padding-block:12px;background:#fff;text-align:center}
main button{width:100%;min-height:46px;margin-bottom:4px;border:0;border-radius:14px;background:#6D4C41;color:#fff;font:inherit;font-weight:700;cursor:pointer}`;

const textsIn = (language: Language) => (key: string, values?: Record<string, string>) =>
  escapeHtml(translate(language, key, values));

const link = (href: string, text: string) =>
  `<a href="${escapeHtml(href)}" rel="nofollow noopener ugc"><bdi>${escapeHtml(text)}</bdi></a>`;

function priceOf({ academy, language }: Shown): string {
  const dropIn = dropInOf(academy);
  if (!dropIn) return '';
  const { price, currency } = dropIn;
  if (price === 0) return translate(language, 'academy.free');
  const minimumFractionDigits = Number.isInteger(price) ? 0 : decimalsOf(currency);
  return price.toLocaleString(language, {
    style: 'currency',
    currency,
    minimumFractionDigits,
    maximumFractionDigits: 4,
  });
}

function contact(shown: Shown, place: string): string {
  const text = textsIn(shown.language);
  const { address, phone, link: site, lat, lng } = shown.academy;
  const facts = [
    [
      'place.directions',
      link(`https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`, address || place),
    ],
    ['publicPage.phone', phone && link(`tel:${dialled(phone)}`, phone)],
    ['academy.link', site && link(site, site.replace(/^https?:\/\/(www\.)?|\/$/g, ''))],
    ['academy.dropIn', escapeHtml(priceOf(shown))],
  ] as const;
  const rows = facts.map(([label, value]) => value && `<div><dt>${text(label)}</dt><dd>${value}</dd></div>`);
  return `<h2>${text('academy.visiting')}</h2><dl>${rows.join('')}</dl>`;
}

function timetable({ lessons, language }: Shown, place: string): string {
  const text = textsIn(language);
  const formatOf = (parts: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(language, { ...parts, calendar: 'gregory', timeZone: 'UTC' });
  const days = formatOf({ weekday: 'long', day: 'numeric', month: 'short' });
  const clock = formatOf({ hour: 'numeric', minute: '2-digit' });

  function row({ date, startTime, title, kind, durationMin, welcomesVisitors, isCancelled }: Lesson): string {
    const facts = [
      kind && text(`classes.kinds.${kind}`),
      text('common.minutes', { value: durationMin.toLocaleString(language) }),
      welcomesVisitors && text('classes.welcomesVisitors'),
    ].filter((fact) => fact && fact !== escapeHtml(title));
    const detail = isCancelled
      ? `<small class="cancelled">${text('classes.cancelled')}</small>`
      : `<small>${facts.join(' · ')}</small>`;
    return `<li><time>${clock.format(new Date(`${date}T${startTime}Z`))}</time><div>${escapeHtml(title)}${detail}</div></li>`;
  }

  const lists = [...new Set(lessons.map(({ date }) => date))].map((date) => {
    const rows = lessons.filter((lesson) => lesson.date === date).map(row);
    return `<h3>${days.format(new Date(date))}</h3><ul>${rows.join('')}</ul>`;
  });
  const note = lessons.length > 0 ? text('classes.localTimes', { place }) : text('classes.noneBody');
  return `<h2>${text('classes.schedule')}</h2><small>${note}</small>${lists.join('')}`;
}

/** An academy as strangers see it. Its description and notes are left out, since they may name people. */
export function academyPage(shown: Shown): PublicPage {
  const { academy, photos, language, origin } = shown;
  const text = textsIn(language);
  const place = regionLabel(academy.cityId, language);
  const images = photos.map((url, at) => `<img src="${url}" alt="" loading="${at === 0 ? 'eager' : 'lazy'}">`);
  const photoStrip = `<div class="photos" role="group" tabindex="0" aria-label="${text('academy.photos')}">${images.join('')}</div>`;
  return {
    title: academy.name,
    description: [academy.address, place].filter(Boolean).join(' · '),
    url: `${origin}/academies/${academy.id}`,
    image: origin + (photos[0] ?? '/icons/512.png'),
    body: `<style>${STYLE}</style>
<main>${photos.length > 0 ? photoStrip : ''}<header><h1>${escapeHtml(academy.name)}</h1><p>${escapeHtml(place)}</p></header>
${contact(shown, place)}
${timetable(shown, place)}
<footer><button ${OPEN_APP_ATTRIBUTE}>${text('publicPage.signIn')}</button><small>${text('app.name')}</small></footer></main>`,
  };
}
