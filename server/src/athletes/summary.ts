import type { Language } from '@jiu-jitsu/domain/languages';
import type { AthleteSummary } from '@jiu-jitsu/domain/schemas/athletes';

import { photoUrl } from '../photos/store';
import { regionLabel } from '../regions/gazetteer';
import type { AthleteRow } from './tables';

export const SUMMARY_COLUMNS = [
  'athletes.id',
  'athletes.displayName',
  'athletes.belt',
  'athletes.stripes',
  'athletes.photoId',
  'athletes.cityId',
] as const;

export type SummaryRow = Pick<AthleteRow, 'id' | 'displayName' | 'belt' | 'stripes' | 'photoId' | 'cityId'>;

export function summarize(
  { id, displayName, belt, stripes, photoId, cityId }: SummaryRow,
  language: Language,
): AthleteSummary {
  return {
    id,
    displayName,
    belt,
    stripes,
    photoUrl: photoId && photoUrl(photoId),
    region: cityId,
    regionLabel: regionLabel(cityId, language),
  };
}
