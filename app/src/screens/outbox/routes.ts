import type { ScreenTable } from '@/navigation/types';

import { OutboxScreen } from './OutboxScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Outbox: undefined;
  }
}

export const outboxScreens = {
  Outbox: { path: 'unsent', getComponent: () => OutboxScreen, isKept: true },
} satisfies ScreenTable;
