import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { closestLanguage, isRightToLeft, type Language } from '@jiu-jitsu/domain/languages';
import escapeHtml from 'escape-html';
import type { FastifyRequest } from 'fastify';

import { builtFile } from '../paths';
import type { Services } from '../services';
import { withTimeout } from './waiting';

/** What one of the app's addresses shows to someone who is not signed in, and to a chat app's preview. */
export interface PublicPage {
  title: string;
  description: string;
  url: string;
  image: string;
  /** HTML, already escaped. */
  body: string;
}

const WAIT_MS = 2000;

/** Marks the button that gives way to the app, which then asks to sign in at the same address. */
export const OPEN_APP_ATTRIBUTE = 'data-open-app';

// Only the browser knows whether its owner is signed in. A history entry with a state means that signing in has
// begun, so a reload then returns to the app, and Back returns to the page.
const OPEN_APP_SCRIPT = `{
  const openApp = () => {
    document.getElementById('public-page').remove();
    for (const { dataset } of document.querySelectorAll('script[data-src]')) {
      document.body.append(Object.assign(document.createElement('script'), { src: dataset.src, async: false }));
    }
  };
  addEventListener('popstate', () => history.state || localStorage.getItem('token') || location.reload());
  if (history.state || localStorage.getItem('token')) openApp();
  else document.querySelector('[${OPEN_APP_ATTRIBUTE}]').onclick = () => {
    history.pushState({ isSigningIn: true }, '');
    openApp();
  };
}`;

/** For the content security policy. */
export const OPEN_APP_SCRIPT_SOURCE = `'sha256-${hash('sha256', OPEN_APP_SCRIPT, 'base64')}'`;

let appPage: string | undefined;

/** The app's own page with `page` in front of it. The app's scripts are not loaded until they are needed. */
function render({ body, ...preview }: PublicPage, language: Language): string {
  appPage ??= readFileSync(builtFile('web/index.html'), 'utf8').replaceAll('<script src=', '<script data-src=');
  const head = [
    `<title>${escapeHtml(preview.title)}</title>`,
    `<meta name="description" content="${escapeHtml(preview.description)}">`,
    '<meta name="twitter:card" content="summary_large_image">',
    ...Object.entries({ type: 'website', ...preview }).map(
      ([name, value]) => `<meta property="og:${name}" content="${escapeHtml(value)}">`,
    ),
  ].join('');
  const front = `<div id="public-page" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}">
<style>html body{height:auto;margin:0;overflow:auto}body #root,noscript{display:none}</style>${body}</div>`;
  // The replacements are functions, so that a "$" in someone's text stays as it is.
  return appPage
    .replace('<html lang="en">', `<html lang="${language}">`)
    .replace(/<title>.*<\/title>/, () => head)
    .replace('</body>', () => `${front}<script>${OPEN_APP_SCRIPT}</script></body>`);
}

/** The HTML of the public page at `path`, if there is one. Without the database there is none, and the app still opens. */
export async function findPublicPage(
  services: Services,
  request: FastifyRequest,
  path: string,
): Promise<string | null> {
  const context = { db: services.database.db, now: services.clock.now(), services };
  const language = closestLanguage(request.headers['accept-language']);
  const asked = Promise.all(services.features.map((feature) => feature.publicPage?.(context, path, language)));
  try {
    const page = (await withTimeout(asked, WAIT_MS, () => new Error('A public page took too long'))).find(Boolean);
    return page ? render(page, language) : null;
  } catch (error) {
    request.log.warn(error);
    return null;
  }
}
