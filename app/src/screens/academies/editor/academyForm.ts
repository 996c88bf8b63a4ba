import { ACADEMY_LIMITS, checkLink, checkPhone, checkPin, checkTitle, tidyLink } from '@jiu-jitsu/domain/academy';
import type { Point } from '@jiu-jitsu/domain/geo';
import type { Language } from '@jiu-jitsu/domain/languages';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { checkPrice, parsePrice } from '@jiu-jitsu/domain/money';
import { checkText, type Problems } from '@jiu-jitsu/domain/problems';
import type { Academy, AcademyChanges } from '@jiu-jitsu/domain/schemas/academies';
import type { AthleteSummary, OwnProfile, StoredPhoto } from '@jiu-jitsu/domain/schemas/athletes';
import type { Region } from '@jiu-jitsu/domain/schemas/regions';
import { tidyLine } from '@jiu-jitsu/domain/text';

import { formatFor } from '@/i18n/format';

/** Each value is named as the field of the API that it becomes. `currency` is a part of `dropIn`. */
export interface AcademyValues extends Pick<
  Academy,
  'name' | 'description' | 'address' | 'phone' | 'link' | 'visitorNote' | 'isPublished'
> {
  region: Region | null;
  location: Point | null;
  dropIn: string;
  currency: string;
  photoIds: StoredPhoto[];
  instructorIds: AthleteSummary[];
}

/** An academy before anything has been typed. */
export function blankAcademy(id: string, me: OwnProfile): Academy {
  return {
    id,
    name: '',
    description: '',
    address: '',
    phone: '',
    link: '',
    visitorNote: '',
    dropIn: null,
    region: me.region,
    regionLabel: me.regionLabel,
    location: { lat: 0, lng: 0 },
    isPublished: false,
    timeZone: me.timeZone,
    utcOffsets: me.utcOffsets,
    photoUrl: null,
    photos: [],
    photoFiles: [],
    instructorIds: [],
    instructors: [],
    askedInstructors: [],
    followerCount: 0,
    requestCount: 0,
    ownerId: me.id,
    nextOwner: null,
    isFollowing: false,
    hasFees: false,
    role: 'owner',
    membership: 'member',
    teaching: 'none',
    isOfferedOwnership: false,
  };
}

export function valuesOf(academy: Academy, reader: { language: Language; currency: string }): AcademyValues {
  const { name, description, address, phone, link, visitorNote, isPublished, location, dropIn, timeZone } = academy;
  const label = academy.regionLabel;
  return {
    name,
    description,
    address,
    phone,
    link,
    visitorNote,
    isPublished,
    location,
    region: { id: academy.region, kind: 'city', name: label, label, location, timeZone },
    dropIn: dropIn ? formatFor(reader.language).typedNumber(dropIn.price) : '',
    currency: dropIn?.currency ?? reader.currency,
    photoIds: academy.photoFiles,
    instructorIds: [...academy.instructors, ...academy.askedInstructors],
  };
}

/** Those of a refused write's values that it sent. */
export function typedIn(input: AcademyChanges, values: AcademyValues): Partial<AcademyValues> {
  return Object.fromEntries(
    Object.entries(values).filter(([name]) => (name === 'currency' ? 'dropIn' : name) in input),
  );
}

export function checkAcademy(
  values: AcademyValues,
  language: Language,
  hasMoved: boolean,
): Problems<keyof AcademyValues> {
  const { region, location } = values;
  const pinProblem = region && location && hasMoved ? checkPin(location, region.location) : undefined;
  return {
    name: checkTitle(values.name),
    description: checkText(values.description, LIMITS.longText),
    region: region ? undefined : { code: 'not_a_city' },
    location: location ? pinProblem : { code: 'pin_needed' },
    address: checkText(values.address, ACADEMY_LIMITS.address),
    phone: checkPhone(values.phone),
    link: checkLink(values.link),
    dropIn: checkPrice(parsePrice(values.dropIn, language)),
    visitorNote: checkText(values.visitorNote, LIMITS.longText),
  };
}

export function inputOf(values: AcademyValues, language: Language) {
  const price = values.dropIn.trim() === '' ? null : parsePrice(values.dropIn, language);
  return {
    name: tidyLine(values.name),
    description: values.description.trim(),
    region: values.region?.id,
    location: values.location ?? undefined,
    address: tidyLine(values.address),
    phone: tidyLine(values.phone),
    link: tidyLink(values.link),
    dropIn: price === null ? null : { price, currency: values.currency },
    visitorNote: values.visitorNote.trim(),
    isPublished: values.isPublished,
    photoIds: values.photoIds.map(({ id }) => id),
    instructorIds: values.instructorIds.map(({ id }) => id),
  };
}

/** The academy as it will be once the server has the input. A new instructor has only been asked. */
export function previewOf(
  before: Academy,
  { photoIds, ...input }: ReturnType<typeof inputOf> & Pick<Academy, 'region' | 'location'>,
  { region, photoIds: photos, instructorIds: named }: AcademyValues & { region: Region },
  ownerId: string,
): Academy {
  const isListed = ({ id }: AthleteSummary) => id === ownerId || before.instructorIds.includes(id);
  return {
    ...before,
    ...input,
    regionLabel: region.label,
    timeZone: region.timeZone ?? before.timeZone,
    utcOffsets: region.utcOffsets ?? before.utcOffsets,
    photoUrl: photos[0]?.url ?? null,
    photos: photos.map(({ url }) => url),
    photoFiles: photos,
    instructorIds: named.filter(isListed).map(({ id }) => id),
    instructors: named.filter(isListed),
    askedInstructors: named.filter((athlete) => !isListed(athlete)),
  };
}
