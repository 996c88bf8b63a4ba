import type { Migration } from '../db/migrate';

export const profiles: Migration = {};
