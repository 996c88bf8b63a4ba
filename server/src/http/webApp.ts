import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { builtFile } from '../paths';
import { notFound } from './errors';

const HASHED_FILE = /^\/(_expo|assets)\//;

export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // A picked photo is a blob. HTTPS is the proxy's job: a phone on the same Wi-Fi uses plain HTTP.
      directives: {
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
    // The operator's other subdomains may not speak HTTPS.
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(staticFiles, { root: builtFile('web'), serve: false, preCompressed: true });

  app.setNotFoundHandler(() => Promise.reject(notFound()));
  app.get<{ Params: { '*': string } }>('/*', { schema: { hide: true } }, (request, reply) => {
    if (request.url.startsWith('/api/')) throw notFound();
    const file = request.params['*'];
    if (HASHED_FILE.test(request.url)) return reply.sendFile(file, { maxAge: '1y', immutable: true });
    // Every other address is a screen, which the app opens itself.
    return reply.sendFile(file === 'favicon.ico' ? file : 'index.html', { maxAge: 0 });
  });
}
