import type { ScreenTable } from '@/navigation/types';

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
  }
}

export const meetupsScreens: ScreenTable = {
  Inbox: { path: 'inbox', component: InboxScreen },
  ChallengeEditor: { path: 'athletes/:id/challenge', component: ChallengeEditorScreen },
  InviteEditor: { path: 'athletes/:id/invite', component: InviteEditorScreen },
  Challenge: { path: 'challenges/:id', component: ChallengeScreen },
  ChallengeResult: { path: 'challenges/:id/result', component: ResultScreen },
  Invite: { path: 'invites/:id', component: InviteScreen },
};
