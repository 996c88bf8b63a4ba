import type { ScreenTable } from '@/navigation/types';

import { FollowersScreen } from './FollowersScreen';
import { HandoverScreen } from './HandoverScreen';
import { ImportScreen } from './ImportScreen';
import { JoinScreen } from './JoinScreen';
import { JoinSheetScreen } from './JoinSheetScreen';
import { EditMemberScreen, NewMemberScreen } from './MemberEditor';
import { MemberScreen } from './MemberScreen';
import { RosterScreen } from './RosterScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Roster: { id: string };
    NewMember: { id: string; draft?: string };
    Member: { id: string; memberId: string };
    EditMember: { id: string; memberId: string; draft?: string };
    ImportRoster: { id: string };
    Followers: { id: string };
    Join: { id: string };
    JoinSheet: { id: string };
    Handover: { id: string };
  }
}

export const membersScreens = {
  Roster: { path: 'academies/:id/members', getComponent: () => RosterScreen, isKept: true },
  NewMember: { path: 'academies/:id/members/new', getComponent: () => NewMemberScreen },
  Member: { path: 'academies/:id/members/:memberId', getComponent: () => MemberScreen, isKept: true },
  EditMember: { path: 'academies/:id/members/:memberId/edit', getComponent: () => EditMemberScreen },
  ImportRoster: { path: 'academies/:id/import', getComponent: () => ImportScreen },
  Followers: { path: 'academies/:id/followers', getComponent: () => FollowersScreen, isKept: true },
  Join: { path: 'academies/:id/join', getComponent: () => JoinScreen },
  JoinSheet: { path: 'academies/:id/join-sheet', getComponent: () => JoinSheetScreen },
  Handover: { path: 'academies/:id/handover', getComponent: () => HandoverScreen },
} satisfies ScreenTable;
