import { existsSync, readFileSync } from 'node:fs';

import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { builtFile } from '../paths';
import type { Services } from '../services';
import { notFound } from './errors';
import { findPublicPage, OPEN_APP_SCRIPT_SOURCE } from './publicPages';

const HASHED_FILE = /^\/(_expo|assets)\//;
const PLAIN_FILE = /^(favicon\.ico|manifest\.webmanifest|service-worker\.js|icons\/\d+\.png)$/;

// A page from before an upgrade can ask for a script that is gone. This reloads it, once, into the new version.
const RELOAD_SCRIPT = `{
  const key = 'reloaded-for ' + document.currentScript.src;
  if (!sessionStorage.getItem(key)) {
    sessionStorage.setItem(key, 'yes');
    location.reload();
  }
}`;

/** Null where the web app has not been built. */
export function readWebVersion(): string | null {
  const file = builtFile('web/version.txt');
  return existsSync(file) ? readFileSync(file, 'utf8') : null;
}

export async function serveWebApp(app: FastifyInstance, services: Services): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // A picked photo is a blob. HTTPS is the proxy's job: a phone on the same Wi-Fi uses plain HTTP.
      directives: {
        scriptSrc: ["'self'", OPEN_APP_SCRIPT_SOURCE],
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
    // The operator's other subdomains may not speak HTTPS.
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(staticFiles, { root: builtFile('web'), serve: false, preCompressed: true });

  app.setNotFoundHandler(async (request, reply) => {
    if (!/^\/_expo\/.*\.js$/.test(request.url)) throw notFound();
    return reply.status(200).type('text/javascript').header('cache-control', 'no-store').send(RELOAD_SCRIPT);
  });
  app.get<{ Params: { '*': string } }>('/*', { schema: { hide: true } }, async (request, reply) => {
    if (request.url.startsWith('/api/')) throw notFound();
    const file = request.params['*'];
    if (HASHED_FILE.test(request.url)) return reply.sendFile(file, { maxAge: '1y', immutable: true });
    const page = await findPublicPage(services, request, file);
    if (page) return reply.type('text/html; charset=utf-8').header('cache-control', 'private, no-cache').send(page);
    // Every other address is a screen, which the app opens itself.
    return reply.sendFile(PLAIN_FILE.test(file) ? file : 'index.html', { maxAge: 0 });
  });
}
