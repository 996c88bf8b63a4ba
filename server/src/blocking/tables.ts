import type { Generated } from 'kysely';

declare module '../db/database' {
  interface Tables {
    blocks: {
      blockerId: string;
      blockedId: string;
      /** Whether the blocker could see this person at the time. Only then does the blocked list name them. */
      wasVisible: Generated<boolean>;
      createdAt: Date;
    };
  }
}
