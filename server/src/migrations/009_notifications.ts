import type { Migration } from '../db/migrate';

export const notifications: Migration = `
alter table notifications alter actor_id drop not null, add details jsonb not null default '{}', add mail_at timestamptz;
create index on notifications (mail_at) where mail_at is not null;

create table mail_readers (
  athlete_id text collate "C" primary key references athletes on delete cascade,
  unsubscribe_token text collate "C" not null unique,
  recent_mails jsonb not null
);
`;
