import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';

import { LANGUAGES } from '@jiu-jitsu/domain/languages';
import { expect, test } from 'vitest';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: 'app',
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { ios, android } = config._internal.modResults;

test('iOS has only the prompts that it needs, each in every language', () => {
  const prompts = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(prompts.sort()).toEqual([
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(ios.infoPlist.CFBundleLocalizations.sort()).toEqual([...LANGUAGES].sort());
  for (const prompt of prompts) {
    const texts = LANGUAGES.map((language) => config.locales[language].ios[prompt]);
    expect(ios.infoPlist[prompt]).toBe(config.locales.en.ios[prompt]);
    expect(new Set(texts).size).toBe(LANGUAGES.length);
    // Expo writes them between quotation marks, and escapes nothing.
    for (const text of texts) expect(text).toMatch(/^[^"\\]+$/);
  }
});

test('Android asks only for the network and the location', () => {
  const asked = android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name']).sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.INTERNET',
  ]);
});

test('Android starts on plain white, and stays light on a dark device', () => {
  const style = (name) => android.styles.resources.style.find(({ $ }) => $.name === name);
  expect(style('AppTheme').$.parent).toBe('Theme.AppCompat.Light.NoActionBar');
  expect(style('Theme.App.SplashScreen').item).toEqual([
    { $: { name: 'android:windowBackground' }, _: '@android:color/white' },
  ]);
});

test('each web twin has its phone file’s extension, or Metro could bundle the phone’s for the web', () => {
  const files = readdirSync('app/src', { recursive: true });
  const twins = files.filter((file) => file.includes('.web.'));
  expect(files).toEqual(expect.arrayContaining(twins.map((twin) => twin.replace('.web.', '.'))));
});
