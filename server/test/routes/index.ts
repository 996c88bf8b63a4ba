import { ACADEMY_EXAMPLES } from './academies';
import { ACCOUNT_EXAMPLES } from './accounts';
import { BELT_EXAMPLES } from './belts';
import { DISCOVERY_EXAMPLES } from './discovery';
import { MEETUP_EXAMPLES } from './meetups';
import { MEMBER_EXAMPLES } from './members';
import { PROGRESS_EXAMPLES } from './progress';

/** One valid request for every route. everyRoute.test.ts and the benchmark both fail if one is missing. */
export const EXAMPLES = {
  ...ACCOUNT_EXAMPLES,
  ...BELT_EXAMPLES,
  ...DISCOVERY_EXAMPLES,
  ...MEETUP_EXAMPLES,
  ...PROGRESS_EXAMPLES,
  ...ACADEMY_EXAMPLES,
  ...MEMBER_EXAMPLES,
};
