import type { Language } from '@jiu-jitsu/domain/languages';
import type { FastifyInstance } from 'fastify';

import type { AcademyRow } from './academies/tables';
import type { AthleteRow } from './athletes/tables';
import type { Database, Db } from './db/database';
import type { PublicPage } from './http/publicPages';
import type { Route } from './http/route';
import type { Mailer } from './mail/mailer';
import type { MemberRow } from './members/tables';
import type { Settings } from './settings';

export interface Clock {
  now(): Date;
}

export interface Services {
  database: Database;
  clock: Clock;
  /** Null without `SMTP_URL`. */
  mailer: Mailer | null;
  /** Null without `PUBLIC_URL`. */
  publicUrl: string | null;
  operator: Settings['operator'];
  features: readonly Feature[];
}

/** What feature logic runs with. In a write, `db` is the request's transaction. */
export interface Context {
  db: Db;
  now: Date;
  services: Services;
}

/** A socket frame that stands for a POST. */
interface SocketWrite {
  type: string;
  /** Throws a 422 if the frame's other fields make no request. */
  toRequest(fields: Record<string, unknown>): { url: string; payload: object };
}

/** A feature's routes, and its part in the events that cross features. Hooks share the event's transaction. */
export interface Feature {
  routes: Route[];
  socketWrites?: SocketWrite[];
  /** For what a plain route cannot be, such as a socket. */
  attach?(api: FastifyInstance, services: Services): Promise<void>;
  /** What the web app's address `path`, given without its first slash, shows to those who are not signed in. */
  publicPage?(context: Context, path: string, language: Language): Promise<PublicPage | null>;
  /** Timed work, run every few seconds on every server. No read may depend on it having run. */
  sweep?(context: Context): Promise<void>;
  /** `before` is null at onboarding. Suspending and restoring count as changes too. */
  onAthleteSaved?(context: Context, athlete: AthleteRow, before: AthleteRow | null): Promise<void>;
  /** One or more of the account's tokens have ended, by sign-out, suspension or deletion. */
  onSessionsEnded?(context: Context, accountId: string): Promise<void>;
  onBlocked?(context: Context, blockerId: string, blockedId: string): Promise<void>;
  /** Runs while the athlete's rows still exist; whatever cascades from them needs no hook. */
  onAthleteDeleting?(context: Context, athlete: AthleteRow): Promise<void>;
  onAcademyCreated?(context: Context, academy: AcademyRow): Promise<void>;
  /** Its details or its owner changed. */
  onAcademyChanged?(context: Context, academy: AcademyRow, before: AcademyRow): Promise<void>;
  /** Runs while the academy's rows still exist, also when it goes with its owner's account. */
  onAcademyDeleting?(context: Context, academy: AcademyRow): Promise<void>;
  /** The record was marked as left, by either side. */
  onMembershipEnded?(context: Context, member: MemberRow): Promise<void>;
  /** The record is now its athlete's membership. It runs again when another record is merged into it. */
  onMemberLinked?(context: Context, member: MemberRow): Promise<void>;
  /** A wrong link is being undone. `member` still names the athlete. */
  onMemberUnlinking?(context: Context, member: MemberRow): Promise<void>;
  /** Runs just before `removed` is deleted, so that what points at it can move to `kept`. */
  onMembersMerged?(context: Context, kept: MemberRow, removed: MemberRow): Promise<void>;
}
