import type { Migration } from '../db/migrate';

export const soundSearch: Migration = {};
