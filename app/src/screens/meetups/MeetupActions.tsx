import type { PublicProfile } from '@jiu-jitsu/domain/schemas/athletes';

export function MeetupActions(_props: { athlete: PublicProfile }) {
  return null;
}
