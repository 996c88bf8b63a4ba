import type { Migration } from '../db/migrate';

export const timetable: Migration = {};
