import type { Language } from '@jiu-jitsu/domain/languages';
import type { LinkedMember, ListedMember } from '@jiu-jitsu/domain/schemas/members';
import { sql } from 'kysely';

import { visibleTo } from '../athletes/visibility';
import { photoUrl } from '../photos/store';
import { regionLabel } from '../regions/gazetteer';
import { MEMBER_COLUMNS, summarizeMember } from './lookup';
import type { MemberRow } from './tables';

export const LINKED_COLUMNS = [...MEMBER_COLUMNS, 'members.athleteId'] as const;
type LinkedRow = Parameters<typeof summarizeMember>[0] & Pick<MemberRow, 'athleteId'>;

export const linkedMember = (row: LinkedRow): LinkedMember => ({ ...summarizeMember(row), athleteId: row.athleteId });

interface Account {
  photoId: string | null;
  cityId: string;
}

/** The photo and city of the `members` row's athlete, unless a block hides them from the viewer. */
export const accountSeenBy = (viewerId: string) =>
  sql<Account | null>`(
    select json_build_object('photoId', photo_id, 'cityId', city_id) from athletes
    where athletes.id = members.athlete_id and ${visibleTo(viewerId)})`.as('account');

export function listedMember(row: LinkedRow & { account: Account | null }, language: Language): ListedMember {
  const { id, athleteId, name, belt, stripes, account } = row;
  return {
    id: athleteId ?? id,
    recordId: id,
    displayName: name,
    belt,
    stripes,
    photoUrl: account?.photoId ? photoUrl(account.photoId) : null,
    region: account?.cityId ?? '',
    regionLabel: account ? regionLabel(account.cityId, language) : '',
  };
}
