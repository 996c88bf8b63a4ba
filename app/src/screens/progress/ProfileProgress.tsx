import type { PublicProfile } from '@jiu-jitsu/domain/schemas/athletes';

export function ProfileProgress(_props: { athlete: PublicProfile }) {
  return null;
}
