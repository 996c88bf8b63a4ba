import type { IconName } from '@/components/Icon';
import type { TextKey } from '@/i18n';

import type { ScreenName } from './types';

export interface Section {
  screen: ScreenName;
  label: TextKey;
  icon: IconName;
}

export const BAR_SECTIONS: Section[] = [
  { screen: 'Map', label: 'nav.map', icon: 'map' },
  { screen: 'Deck', label: 'nav.deck', icon: 'layers' },
  { screen: 'Search', label: 'nav.search', icon: 'search' },
  { screen: 'Inbox', label: 'nav.inbox', icon: 'inbox' },
  { screen: 'Me', label: 'nav.profile', icon: 'user' },
];

/** The profile stands at the menu's foot instead. */
export const MENU_SECTIONS: Section[] = [
  ...BAR_SECTIONS.filter(({ screen }) => screen !== 'Me'),
  { screen: 'Notifications', label: 'nav.notifications', icon: 'bell' },
  { screen: 'TrainingLog', label: 'nav.trainingLog', icon: 'calendar' },
  { screen: 'Record', label: 'nav.record', icon: 'award' },
  { screen: 'Ranking', label: 'nav.ranking', icon: 'bar-chart-2' },
  { screen: 'Academies', label: 'nav.academies', icon: 'home' },
  { screen: 'Settings', label: 'nav.settings', icon: 'settings' },
];

export const isTab = (screen: string) => BAR_SECTIONS.some((section) => section.screen === screen);

export function isSection(screen: string): boolean {
  return [...BAR_SECTIONS, ...MENU_SECTIONS].some((section) => section.screen === screen);
}
