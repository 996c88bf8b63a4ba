// What makes the exported web app installable and able to open offline: a manifest, icons and the service worker.
import { hash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';
import sharp from 'sharp';

const WEB = 'dist/web';
const ICON_SIZES = [192, 512];
const iconPath = (size: number) => `/icons/${size}.png`;

const MANIFEST = {
  id: '/',
  name: 'Jiu Jitsu Social',
  short_name: 'Jiu Jitsu',
  start_url: '/',
  display: 'standalone',
  background_color: '#FFFFFF',
  theme_color: '#FFFFFF',
  // The belt lies within the circle that every mask leaves.
  icons: ['any', 'maskable'].flatMap((purpose) =>
    ICON_SIZES.map((size) => ({ src: iconPath(size), sizes: `${size}x${size}`, type: 'image/png', purpose })),
  ),
};

export async function buildInstallable(): Promise<void> {
  mkdirSync(join(WEB, 'icons'));
  for (const size of ICON_SIZES) {
    await sharp(readFileSync('app/assets/icon.png'))
      .resize(size)
      .png()
      .toFile(join(WEB, iconPath(size)));
  }
  writeFileSync(join(WEB, 'manifest.webmanifest'), JSON.stringify(MANIFEST));

  const page = readFileSync(join(WEB, 'index.html'), 'utf8');
  const files = readdirSync(WEB, { recursive: true, encoding: 'utf8' })
    .filter((name) => statSync(join(WEB, name)).isFile() && !['index.html', 'metadata.json'].includes(name))
    .map((name) => `/${name.replaceAll('\\', '/')}`)
    .sort();
  // The scripts' and assets' names hold hashes of their contents.
  const version = hash('sha256', page + files.join()).slice(0, 12);
  writeFileSync(join(WEB, 'version.txt'), version);

  const head = [
    `<meta name="app-version" content="${version}">`,
    `<meta name="theme-color" content="${MANIFEST.theme_color}">`,
    '<link rel="manifest" href="/manifest.webmanifest">',
    `<link rel="apple-touch-icon" href="${iconPath(192)}">`,
  ];
  writeFileSync(join(WEB, 'index.html'), page.replace('</head>', `${head.join('')}</head>`));
  await build({
    entryPoints: ['app/web/serviceWorker.ts'],
    outfile: join(WEB, 'service-worker.js'),
    bundle: true,
    target: 'es2020',
    define: { VERSION: JSON.stringify(version), FILES: JSON.stringify(files) },
  });
}
