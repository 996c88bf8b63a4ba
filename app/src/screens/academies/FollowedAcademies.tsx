import type { PublicProfile } from '@jiu-jitsu/domain/schemas/athletes';

export function FollowedAcademies(_props: { athlete: PublicProfile }) {
  return null;
}
