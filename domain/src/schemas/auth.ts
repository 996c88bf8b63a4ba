import Type, { type Static } from 'typebox';

import { OwnProfile } from './athletes';
import { Id, Language, Nullable } from './common';

const Email = Type.String({ maxLength: 320 });

export const CodeRequest = Type.Object({ email: Email, language: Type.Optional(Language) });
export type CodeRequest = Static<typeof CodeRequest>;

export const CodeAnswer = Type.Object({ email: Email, code: Type.String({ maxLength: 40 }) });
export type CodeAnswer = Static<typeof CodeAnswer>;

export const SignedIn = Type.Object({ token: Type.String(), accountId: Id, user: Nullable(OwnProfile) });
export type SignedIn = Static<typeof SignedIn>;
