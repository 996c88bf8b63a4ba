import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import sharp from 'sharp';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { fileForm } from './support/rosters';
import { serverForTests } from './support/testServer';

const server = serverForTests();
afterEach(() => void vi.restoreAllMocks());

async function upload(width, height) {
  const png = await sharp({ create: { width, height, channels: 4, background: 'teal' } })
    .toColourspace('rgb16')
    .png()
    .toBuffer();
  const { status, body } = await (await server.signIn()).post('/photos', fileForm(png));
  return body.error?.code ?? status;
}

test('a wide photo’s lines, and the process that decodes it, count against the memory limit', async () => {
  vi.spyOn(process, 'constrainedMemory').mockReturnValue(2 ** 30);
  const rss = vi.spyOn(process.memoryUsage, 'rss').mockReturnValue(800 * 2 ** 20);
  expect([await upload(20_000, 120), await upload(200, 120)]).toEqual(['photo_needs_memory', 201]);
  rss.mockReturnValue(500 * 2 ** 20);
  expect(await upload(20_000, 120)).toBe(201);
});

test('a decoder that the system kills costs only its own photo', async () => {
  const kill = ({ process: child }) => child.once('spawn', () => child.kill('SIGKILL'));
  const onChild = vi.fn().mockImplementationOnce(kill);
  subscribe('child_process', onChild);
  onTestFinished(() => void unsubscribe('child_process', onChild));
  expect([await upload(20_000, 120), await upload(20_000, 120)]).toEqual(['photo_needs_memory', 201]);
});
