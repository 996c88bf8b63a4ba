import type { Migration } from '../db/migrate';

export const visitors: Migration = {};
