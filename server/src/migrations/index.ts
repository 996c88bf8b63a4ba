import type { Migrations } from '../db/migrate';
import { accounts } from './001_accounts';
import { search } from './002_search';
import { moderation } from './003_moderation';
import { meetups } from './004_meetups';
import { messaging } from './005_messaging';
import { discovery } from './006_discovery';
import { academies } from './007_academies';
import { progress } from './008_progress';
import { notifications } from './009_notifications';
import { limits } from './010_limits';
import { profiles } from './011_profiles';
import { results } from './012_results';
import { members } from './013_members';
import { timetable } from './014_timetable';
import { visitors } from './015_visitors';
import { soundSearch } from './016_sound_search';
import { promotionOffers } from './017_promotion_offers';
import { trainingLog } from './018_training_log';
import { corrections } from './019_corrections';

/** Applied in order, on both databases. A released migration never changes: add another. */
export const MIGRATIONS: Migrations = {
  '001_accounts': accounts,
  '002_search': search,
  '003_moderation': moderation,
  '004_meetups': meetups,
  '005_messaging': messaging,
  '006_discovery': discovery,
  '007_academies': academies,
  '008_progress': progress,
  '009_notifications': notifications,
  '010_limits': limits,
  '011_profiles': profiles,
  '012_results': results,
  '013_members': members,
  '014_timetable': timetable,
  '015_visitors': visitors,
  '016_sound_search': soundSearch,
  '017_promotion_offers': promotionOffers,
  '018_training_log': trainingLog,
  '019_corrections': corrections,
};
