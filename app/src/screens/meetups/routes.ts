import type { ScreenTable } from '@/navigation/types';

import { CalendarScreen } from '../agenda/CalendarScreen';
import { ChallengeEditorScreen } from './ChallengeEditorScreen';
import { InboxScreen } from './InboxScreen';
import { InviteEditorScreen } from './InviteEditorScreen';
import { ChallengeScreen, InviteScreen } from './MeetupScreen';
import { ResultScreen } from './ResultScreen';
import type { CarriedTerms } from './termsForm';

declare module '@/navigation/types' {
  interface ScreenParams {
    Inbox: { tab?: string } | undefined;
    ChallengeEditor: { id: string; draft?: string };
    InviteEditor: { id: string; draft?: string } & CarriedTerms;
    Challenge: { id: string };
    ChallengeResult: { id: string };
    Invite: { id: string };
    Calendar: undefined;
  }
}

export const meetupsScreens = {
  Inbox: { path: 'inbox', getComponent: () => InboxScreen },
  ChallengeEditor: { path: 'athletes/:id/challenge', getComponent: () => ChallengeEditorScreen },
  InviteEditor: { path: 'athletes/:id/invite', getComponent: () => InviteEditorScreen },
  Challenge: { path: 'challenges/:id', getComponent: () => ChallengeScreen, isOnePerId: true, isKept: true },
  ChallengeResult: { path: 'challenges/:id/result', getComponent: () => ResultScreen },
  Invite: { path: 'invites/:id', getComponent: () => InviteScreen, isOnePerId: true, isKept: true },
  Calendar: { path: 'calendar', getComponent: () => CalendarScreen },
} satisfies ScreenTable;
