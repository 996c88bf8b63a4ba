export const moderation = `
alter table blocks add column was_visible boolean not null default true;
create index on blocks (blocker_id, created_at, blocked_id);

-- target_id has no foreign key: a report answers alike for any id, and outlives the account.
create table reports (
  id text collate "C" primary key,
  reporter_id text collate "C" references athletes on delete set null,
  target_id text collate "C" not null,
  reason text not null check (reason <> ''),
  created_at timestamptz not null
);
create index on reports (reporter_id);
create index on reports (target_id);
create index on reports (created_at, id);
`;
