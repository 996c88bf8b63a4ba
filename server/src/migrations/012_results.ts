import type { Migration } from '../db/migrate';

export const results: Migration = {};
