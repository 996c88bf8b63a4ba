import { sql } from 'kysely';

import type { Migration } from '../db/migrate';

const TABLES = `
alter table academies
  add address text not null default '',
  add phone text not null default '',
  add link text not null default '',
  add drop_in_price numeric(7, 2) check (drop_in_price >= 0),
  add drop_in_currency text,
  add visitor_note text not null default '',
  add is_published boolean not null default false,
  add next_owner_id text collate "C" references athletes on delete set null,
  add check ((drop_in_price is null) = (drop_in_currency is null));
create index on academies (next_owner_id) where next_owner_id is not null;

alter table academy_instructors add is_accepted boolean not null default true;
alter table academy_instructors alter is_accepted drop default;

create table members (
  id text collate "C" primary key,
  academy_id text collate "C" not null references academies on delete cascade,
  athlete_id text collate "C" references athletes on delete set null,
  status text not null check (status in ('visitor', 'active', 'left')),
  is_accepted boolean not null default false,
  role text not null default 'student' check (role in ('student', 'coach')),
  name text not null check (name <> ''),
  name_source text not null check (name_source in ('staff', 'account', 'deleted')),
  belt text,
  stripes smallint not null default 0 check (stripes between 0 and 4),
  is_belt_from_account boolean not null default false,
  birth_date date,
  email text,
  phone text,
  guardian text,
  joined_on date,
  left_on date,
  note text not null default '',
  former_ids text[] not null default '{}',
  unique (athlete_id, academy_id),
  check (not is_accepted or (status = 'active' and athlete_id is not null)),
  check (role = 'student' or is_accepted)
);
create index members_by_name on members (academy_id, status, lower(normalize(name, nfd) collate "C"), id);
create index on members (academy_id) where is_accepted;
create index on members (academy_id) where role = 'coach';

create table member_promotions (
  member_id text collate "C" not null references members on delete cascade,
  date date not null,
  belt text not null,
  stripes smallint not null check (stripes between 0 and 4),
  promoted_by text collate "C" references athletes on delete set null,
  primary key (member_id, date)
);
create index on member_promotions (promoted_by);

create table join_requests (
  academy_id text collate "C" not null references academies on delete cascade,
  athlete_id text collate "C" not null references athletes on delete cascade,
  created_at timestamptz not null,
  primary key (academy_id, athlete_id)
);
create index on join_requests (athlete_id);
`;

// An owner becomes a member, whoever has or had a fee gets an offer, and whoever only attended is a visitor.
const RECORDS = `
insert into members (id, academy_id, athlete_id, status, is_accepted, name, name_source, belt, stripes, is_belt_from_account)
select left(md5(academy_id || ' ' || athlete_id), 16), academy_id, athlete_id,
       case when closeness > 0 then 'active' else 'visitor' end, closeness = 2,
       display_name, 'account', belt, stripes, true
from (
  select academy_id, athlete_id, max(closeness) as closeness
  from (
    select id as academy_id, owner_id as athlete_id, 2 as closeness from academies
    union all select academy_id, member_id, 1 from fee_terms
    union all select academy_id, member_id, 1 from fee_payments
    union all select academy_id, athlete_id, 0 from attendance join classes on classes.id = class_id
  ) as ties
  group by academy_id, athlete_id
) as people
join athletes on athletes.id = athlete_id;
`;

export const members: Migration = {
  sql: TABLES + RECORDS,
  // Instructors were listed without being asked, so they are told, and can step down.
  async run(tx, now) {
    await sql`
      insert into notifications (athlete_id, kind, subject_id, details, is_read, created_at)
      select athlete_id, 'instructor_listed', academy_id, jsonb_build_object('academy', name), false, ${now}
      from academy_instructors join academies on academies.id = academy_id
      where athlete_id <> owner_id`.execute(tx);
  },
};
