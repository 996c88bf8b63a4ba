import type { Migration } from '../db/migrate';

export const notifications: Migration = {};
