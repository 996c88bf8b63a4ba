import { closestLanguage } from '@jiu-jitsu/domain/languages';
import { NewId } from '@jiu-jitsu/domain/schemas/common';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import Type from 'typebox';

import { BUTTON_STYLE, htmlPage } from '../mail/html';
import type { Services } from '../services';
import { translate } from '../translations';
import { changeAlertSwitches } from './switches';

export const unsubscribeAddress = (token: string) => `/api/v1/unsubscribe/${token}`;

/** The address in a mail's footer and headers. Only a POST turns mail off (RFC 8058), since scanners open links. */
export async function serveUnsubscribe(api: FastifyInstance, { database: { db } }: Services): Promise<void> {
  await api.register(async (pages) => {
    // Mail programs post a form, in either of its encodings. The token alone decides.
    pages.removeAllContentTypeParsers();
    pages.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

    pages.route<{ Params: { token: string } }>({
      method: ['GET', 'POST'],
      url: '/unsubscribe/:token',
      schema: { hide: true, params: Type.Object({ token: NewId }) },
      async handler({ method, params, headers }, response) {
        const reader = await db
          .selectFrom('mailReaders')
          .innerJoin('accounts', 'accounts.id', 'athleteId')
          .select(['athleteId', 'language'])
          .where('unsubscribeToken', '=', params.token)
          .executeTakeFirst();
        const language = reader?.language ?? closestLanguage(headers['accept-language']);
        const text = (key: string) => escapeHtml(translate(language, key));
        const show = (body: string) =>
          response
            .type('text/html; charset=utf-8')
            .headers({ 'cache-control': 'no-store', 'referrer-policy': 'no-referrer' })
            .send(htmlPage(language, translate(language, 'app.name'), body));

        if (!reader) response.status(404);
        if (!reader) return show(`<p>${text('mail.unknownLink')}</p>`);
        if (method !== 'POST') {
          return show(
            `<form method="post"><p>${text('mail.why')}</p><button style="${BUTTON_STYLE}">${text('mail.turnOff')}</button></form>`,
          );
        }
        await changeAlertSwitches(db, reader.athleteId, { mail: false });
        return show(`<p>${text('mail.turnedOff')}</p>`);
      },
    });
  });
}
