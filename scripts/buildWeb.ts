import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { buildInstallable } from './buildInstallable';

/** Expo has the page load whatever two on-demand chunks share. Sign-in needs none of it, so `onDemand` loads it instead. */
function postponeSharedScript(): void {
  const page = readFileSync('dist/web/index.html', 'utf8');
  const tag = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/;
  writeFileSync('dist/web/index.html', page.replace(tag, '<meta name="shared-script" content="$1">'));
}

export async function buildWeb(): Promise<void> {
  // Expo leaves earlier exports' files in a folder outside the app, and the service worker would keep them all.
  rmSync('dist/web', { recursive: true, force: true });
  execSync('npx expo export --platform web --output-dir ../dist/web', {
    cwd: 'app',
    // Standard output is kept for the server and for `npm pack`.
    stdio: ['ignore', 2, 2],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  postponeSharedScript();
  await buildInstallable();

  for (const name of readdirSync('dist/web', { recursive: true, encoding: 'utf8' })) {
    if (!/\.(js|css|json|ttf)$/.test(name)) continue;
    const file = join('dist/web', name);
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
  }
}
