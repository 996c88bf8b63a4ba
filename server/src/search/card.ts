// What a result shows. Each entry carries it, so that a page is read from one stretch of the index and nothing else.
import type { Belt } from '@jiu-jitsu/domain/belts';
import type { Standing } from '@jiu-jitsu/domain/challengeRule';

import type { SummaryRow } from '../athletes/summary';
import type { AthleteRow } from '../athletes/tables';

export type Card = SummaryRow & Standing & Pick<AthleteRow, 'weightKg' | 'alsoKnownAs'>;

/** Only names heaped with accents are longer. They would not fit an index row, so their card leaves them out. */
const MAX_NAMES_LENGTH = 250;

/** The fields between tabs, which no name holds. */
export function writeCard(athlete: AthleteRow): string {
  const { displayName, alsoKnownAs, belt, stripes, weightKg, cityId, photoId } = athlete;
  const { acceptsChallenges, beltConfirmed, heldBelt, heldUntil } = athlete;
  const names = displayName.length + alsoKnownAs.length > MAX_NAMES_LENGTH ? ['', ''] : [displayName, alsoKnownAs];
  const standing = [acceptsChallenges, beltConfirmed ? 1 : '', heldBelt, heldUntil?.toISOString()];
  return [belt, stripes, weightKg, cityId, photoId, ...names, ...standing].join('\t');
}

export function readCard(id: string, card: string): Card {
  const [belt, stripes, weightKg, cityId = '', photoId, displayName = '', alsoKnownAs = '', ...standing] =
    card.split('\t');
  const [acceptsChallenges, beltConfirmed, heldBelt, heldUntil] = standing;
  return {
    id,
    belt: belt as Belt,
    stripes: Number(stripes),
    weightKg: Number(weightKg),
    cityId,
    photoId: photoId || null,
    displayName,
    alsoKnownAs,
    acceptsChallenges: acceptsChallenges as Card['acceptsChallenges'],
    beltConfirmed: Boolean(beltConfirmed),
    heldBelt: (heldBelt as Belt) || null,
    heldUntil: heldUntil || null,
  };
}
