import { accounts } from './001_accounts';
import { search } from './002_search';
import { moderation } from './003_moderation';
import { meetups } from './004_meetups';
import { messaging } from './005_messaging';
import { discovery } from './006_discovery';
import { academies } from './007_academies';
import { progress } from './008_progress';

/** Applied in order, on both databases. A released script never changes: add another. */
export const MIGRATIONS = {
  '001_accounts': accounts,
  '002_search': search,
  '003_moderation': moderation,
  '004_meetups': meetups,
  '005_messaging': messaging,
  '006_discovery': discovery,
  '007_academies': academies,
  '008_progress': progress,
};
