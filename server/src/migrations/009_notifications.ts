import type { Migration } from '../db/migrate';

export const notifications: Migration = `
alter table notifications alter actor_id drop not null, add details jsonb not null default '{}';
`;
