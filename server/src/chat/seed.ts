import { sql } from 'kysely';

import type { World } from '../seed/world';

const LINES = [
  'Hi! Does the time still work for you?',
  'It does. I will be there ten minutes early to warm up.',
  'Good. My left knee is a little sore, so no leg locks, please.',
  'Of course. See you on the mat. Oss!',
];

/** A short chat for each meetup that is agreed or that the first athlete had, and an alert for each that awaits an answer. */
export async function seedChat({ db, athletes }: World): Promise<void> {
  const firstId = athletes[0]?.id ?? '';
  await sql`
    insert into messages (id, thread_id, position, sender_id, body, sent_at)
    select m.id || '-' || line.n, m.id, line.n, case when line.n % 2 = 1 then m.from_id else m.to_id end,
           line.body, m.created_at + line.n * interval '7 minutes'
    from meetups m, unnest(${LINES}::text[]) with ordinality as line (body, n)
    where m.status = 'accepted' or (${firstId} in (m.from_id, m.to_id) and m.status not in ('pending', 'declined'))`.execute(
    db,
  );
  await sql`
    insert into notifications (athlete_id, kind, subject_id, actor_id, is_read, created_at)
    select case when status = 'pending' then to_id else from_id end,
           kind || case when status = 'pending' then '_received' else '_accepted' end, id,
           case when status = 'pending' then from_id else to_id end, status <> 'pending', created_at
    from meetups where status in ('pending', 'accepted') order by created_at, id`.execute(db);
}
