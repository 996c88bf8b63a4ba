export const academies = `
create domain month as text collate "C" check (value ~ '^[0-9]{4}-[0-9]{2}$');

create table academy_photos (
  photo_id text collate "C" primary key references photos on delete cascade,
  academy_id text collate "C" not null references academies on delete cascade,
  position smallint not null
);
create index on academy_photos (academy_id, position);

create table academy_instructors (
  academy_id text collate "C" not null references academies on delete cascade,
  athlete_id text collate "C" not null references athletes on delete cascade,
  position smallint not null,
  primary key (academy_id, athlete_id)
);
create index on academy_instructors (athlete_id);

create table classes (
  id text collate "C" primary key,
  academy_id text collate "C" not null references academies on delete cascade,
  weekday smallint not null check (weekday between 1 and 7),
  title text not null,
  start_time text not null,
  duration_min smallint not null,
  instructor_id text collate "C" references athletes on delete set null,
  removed_at timestamptz
);
create index on classes (academy_id);
create index on classes (instructor_id);

-- A class on one date, stored once somebody attends, so that later edits leave the past as it was.
create table lessons (
  class_id text collate "C" not null references classes on delete cascade,
  date date not null,
  academy_id text collate "C" not null,
  title text not null,
  start_time text not null,
  duration_min smallint not null,
  instructor_id text collate "C" references athletes on delete set null,
  primary key (class_id, date)
);
create index on lessons (academy_id, date);
create index on lessons (instructor_id);

create table attendance (
  class_id text collate "C" not null,
  date date not null,
  athlete_id text collate "C" not null references athletes on delete cascade,
  has_confirmed boolean not null,
  checked_in_at timestamptz,
  primary key (class_id, date, athlete_id),
  foreign key (class_id, date) references lessons on delete cascade
);
create index on attendance (athlete_id, date);

-- What a member owes each month from starts_in up to, but not including, ends_before.
create table fee_terms (
  academy_id text collate "C" not null references academies on delete cascade,
  member_id text collate "C" not null references athletes on delete cascade,
  starts_in month not null,
  ends_before month check (ends_before > starts_in),
  amount numeric(7, 2) not null check (amount >= 0),
  currency text not null,
  due_day smallint not null check (due_day between 1 and 31),
  primary key (academy_id, member_id, starts_in)
);
create index on fee_terms (member_id);

create table fee_payments (
  academy_id text collate "C" not null references academies on delete cascade,
  period month not null,
  member_id text collate "C" not null references athletes on delete cascade,
  paid_at timestamptz not null,
  primary key (academy_id, period, member_id)
);
create index on fee_payments (member_id);
`;
