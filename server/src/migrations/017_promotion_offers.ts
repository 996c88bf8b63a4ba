export const promotionOffers = `
create table promotion_offers (
  id text collate "C" primary key,
  member_id text collate "C" not null unique references members on delete cascade,
  athlete_id text collate "C" not null references athletes on delete cascade,
  coach_id text collate "C" references athletes on delete set null,
  belt belt not null,
  stripes smallint not null check (stripes between 0 and 4),
  date date not null
);
create index on promotion_offers (athlete_id);
create index on promotion_offers (coach_id);
`;
