import { buildMap } from './buildMap';
import { buildRegions } from './buildRegions';
import { buildRouteTypes } from './buildRouteTypes';
import { buildServer } from './buildServer';
import { buildTranslations, TRANSLATION_SOURCES } from './buildTranslations';
import { buildWeb } from './buildWeb';
import { whenStale } from './whenStale';

const regionSources = ['scripts/buildRegions.ts', 'scripts/regions', 'server/src/regions/files.ts'];
await whenStale('regions', [...regionSources, 'domain/src/names/fold.ts', 'package-lock.json'], buildRegions);
await whenStale(
  'map',
  ['scripts/buildMap.ts', 'domain/src/outlines.ts', 'domain/src/mapFrame.ts', 'package-lock.json'],
  buildMap,
);
await whenStale('translations', [TRANSLATION_SOURCES, 'scripts/buildTranslations.ts'], buildTranslations);
await whenStale('routes', ['server/src', 'domain/src', 'scripts/buildRouteTypes.ts'], buildRouteTypes);
await buildServer();
if (process.argv[2] !== 'server') {
  await whenStale(
    'web',
    ['app', 'domain/src', 'scripts/buildWeb.ts', 'scripts/buildInstallable.ts', 'package-lock.json'],
    buildWeb,
  );
}
