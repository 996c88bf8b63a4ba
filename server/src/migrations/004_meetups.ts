export const meetups = `
create domain verdict as text check (value in ('from', 'to', 'draw'));

create table meetups (
  id text collate "C" primary key,
  kind text not null check (kind in ('invite', 'challenge')),
  from_id text collate "C" references athletes on delete set null,
  to_id text collate "C" references athletes on delete set null,
  status text not null check (status in
    ('pending', 'accepted', 'awaiting_result', 'disputed', 'declined', 'cancelled', 'completed', 'expired')),
  turn text not null check (turn in ('from', 'to')),
  place_lat latitude,
  place_lng longitude,
  place_label text not null,
  academy_id text collate "C" references academies on delete set null,
  start_at timestamptz not null,
  duration_min smallint not null check (duration_min > 0),
  price numeric(7, 2) not null check (price between 0 and 99999),
  currency text not null,

  note text not null,
  from_instructor boolean not null,
  rescheduled boolean not null,

  attire text check (attire in ('gi', 'no_gi')),
  format text check (format in ('submission_only', 'points')),
  prize text,
  from_verdict verdict,
  from_method text not null,
  from_note text not null,
  to_verdict verdict,
  to_method text not null,
  to_note text not null,
  reminded boolean not null,

  completed_at timestamptz,
  due_at timestamptz,
  created_at timestamptz not null,
  check (from_id <> to_id),
  check ((kind = 'challenge') = (attire is not null and format is not null)),
  check ((status = 'completed') = (completed_at is not null)),
  check (kind = 'invite' or status <> 'completed' or (from_verdict = to_verdict) is true)
);
create index on meetups (from_id, created_at);
create index on meetups (to_id);
create index on meetups (academy_id) where academy_id is not null;
create index on meetups (due_at) where due_at is not null;
`;
