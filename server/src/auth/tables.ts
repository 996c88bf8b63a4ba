import type { Language } from '@jiu-jitsu/domain/languages';
import type { Generated, Selectable } from 'kysely';

import type { Tables } from '../db/database';

export type SignInCodeRow = Selectable<Tables['signInCodes']>;

declare module '../db/database' {
  interface Tables {
    accounts: { id: string; email: string; language: Language; madeUp: Generated<boolean>; createdAt: Date };
    sessions: { tokenHash: string; accountId: string; lastUsedAt: Date };
    deletedSessions: { tokenHash: string; lastUsedAt: Date };
    /** Kept for an hour, to count against the sign-in limits. */
    signInCodes: {
      id: Generated<number>;
      emailHash: string;
      addressHash: string;
      /** Both are null once the code or the link is used. */
      codeHash: string | null;
      linkHash: string | null;
      language: Language;
      createdAt: Date;
    };
    /** Kept for a day. A try counts against `newestCodeId` and every earlier code. */
    wrongCodes: {
      id: Generated<number>;
      emailHash: string;
      addressHash: string;
      newestCodeId: number;
      createdAt: Date;
    };
  }
}
