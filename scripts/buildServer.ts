import { mkdirSync, readFileSync } from 'node:fs';

import { build } from 'esbuild';

export async function buildServer(): Promise<void> {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as { dependencies: object };
  await build({
    entryPoints: {
      cli: 'server/src/cli/main.ts',
      'embedded-worker': 'server/src/db/embedded/worker.ts',
      'large-photo-worker': 'server/src/photos/largePhotoWorker.ts',
      'sheet-worker': 'server/src/members/import/sheetWorker.ts',
    },
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
  });
  // The server expects this folder, also where its tests skip the web build.
  mkdirSync('dist/web', { recursive: true });
}
