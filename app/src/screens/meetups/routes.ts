import type { ScreenTable } from '@/navigation/types';

import { ChallengeScreen } from './ChallengeScreen';
import { ChallengeEditorScreen } from './ChallengeEditorScreen';
import { InboxScreen } from './InboxScreen';
import { InviteScreen } from './InviteScreen';
import { InviteEditorScreen } from './InviteEditorScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Inbox: { tab?: string } | undefined;
    ChallengeEditor: { id: string; draft?: string };
    InviteEditor: { id: string; draft?: string };
    Challenge: { id: string };
    Invite: { id: string };
  }
}

export const meetupsScreens: ScreenTable = {
  Inbox: { path: 'inbox', component: InboxScreen },
  ChallengeEditor: { path: 'athletes/:id/challenge', component: ChallengeEditorScreen },
  InviteEditor: { path: 'athletes/:id/invite', component: InviteEditorScreen },
  Challenge: { path: 'challenges/:id', component: ChallengeScreen },
  Invite: { path: 'invites/:id', component: InviteScreen },
};
