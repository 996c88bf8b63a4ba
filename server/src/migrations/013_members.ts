import type { Migration } from '../db/migrate';

export const members: Migration = {};
