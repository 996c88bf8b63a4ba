import Type, { type Static } from 'typebox';

import { APP_PATH } from '../signIn';
import { OwnProfile } from './athletes';
import { Id, Language, Nullable } from './common';

const Email = Type.String({ maxLength: 320 });

export const CodeRequest = Type.Object({
  email: Email,
  language: Type.Optional(Language),
  next: Type.Optional(
    Type.String({ pattern: APP_PATH.source, description: 'The screen that the mailed link opens after signing in.' }),
  ),
});
export type CodeRequest = Static<typeof CodeRequest>;

export const CodeAnswer = Type.Object({
  email: Email,
  code: Type.String({ maxLength: 100, description: "The code's digits, or the mailed link's token." }),
});
export type CodeAnswer = Static<typeof CodeAnswer>;

export const SignedIn = Type.Object({ token: Type.String(), accountId: Id, user: Nullable(OwnProfile) });
export type SignedIn = Static<typeof SignedIn>;
