import type { Migration } from '../db/migrate';

export const limits: Migration = {};
