import type { Language } from '@jiu-jitsu/domain/languages';
import type { Generated } from 'kysely';

declare module '../db/database' {
  interface Tables {
    accounts: { id: string; email: string; language: Language; madeUp: Generated<boolean>; createdAt: Date };
    sessions: { tokenHash: string; accountId: string; lastUsedAt: Date };
    /** Kept for a day after use, to count against the sign-in limits. */
    signInCodes: {
      id: Generated<number>;
      emailHash: string;
      addressHash: string;
      /** Null once the code is used. */
      codeHash: string | null;
      language: Language;
      wrongTries: Generated<number>;
      createdAt: Date;
    };
  }
}
