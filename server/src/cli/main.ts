#!/usr/bin/env node
import { parseArgs } from 'node:util';

import { seed } from '../seed';
import { openServices, startServer } from '../server';
import { readSettings } from '../settings';

const { positionals, values } = parseArgs({ allowPositionals: true, options: { athletes: { type: 'string' } } });
const settings = readSettings(process.env);
const services = await openServices(settings);
if (positionals[0] === 'seed') {
  await seed(services, Number(values.athletes ?? 500));
  await services.database.close();
} else {
  console.log(`Serving on ${(await startServer(services, settings)).url}`);
}
