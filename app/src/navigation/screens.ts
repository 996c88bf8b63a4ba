import { membersScreens } from '@/screens/academies/members/routes';
import { academiesScreens } from '@/screens/academies/routes';
import { beltsScreens } from '@/screens/belts/routes';
import { discoveryScreens } from '@/screens/discovery/routes';
import { meetupsScreens } from '@/screens/meetups/routes';
import { messagingScreens } from '@/screens/messaging/routes';
import { outboxScreens } from '@/screens/outbox/routes';
import { profileScreens } from '@/screens/profile/routes';
import { progressScreens } from '@/screens/progress/routes';
import { safetyScreens } from '@/screens/safety/routes';
import { searchScreens } from '@/screens/search/routes';
import { settingsScreens } from '@/screens/settings/routes';

import type { EveryScreen } from './types';

/** A screen that has parameters and is missing here fails the type check. */
export const SCREENS: EveryScreen = {
  ...academiesScreens,
  ...membersScreens,
  ...beltsScreens,
  ...discoveryScreens,
  ...meetupsScreens,
  ...messagingScreens,
  ...outboxScreens,
  ...profileScreens,
  ...progressScreens,
  ...safetyScreens,
  ...searchScreens,
  ...settingsScreens,
};
