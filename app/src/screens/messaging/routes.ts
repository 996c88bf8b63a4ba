import type { ScreenTable } from '@/navigation/types';

import { ChatScreen } from './ChatScreen';
import { NotificationsScreen } from './NotificationsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Notifications: undefined;
    Chat: { id: string };
  }
}

export const messagingScreens = {
  Notifications: { path: 'notifications', getComponent: () => NotificationsScreen, isKept: true },
  Chat: { path: 'chat/:id', getComponent: () => ChatScreen, isOnePerId: true, isKept: true },
} satisfies ScreenTable;
