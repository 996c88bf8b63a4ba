import { checkTitle } from '@jiu-jitsu/domain/academy';
import type { Point } from '@jiu-jitsu/domain/geo';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { checkPresent, checkText } from '@jiu-jitsu/domain/problems';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { AthleteSummary, StoredPhoto } from '@jiu-jitsu/domain/schemas/athletes';
import type { Region } from '@jiu-jitsu/domain/schemas/regions';
import { tidyLine } from '@jiu-jitsu/domain/text';
import { StackActions, useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changeAcademy, createAcademy, deleteAcademy } from '@/api/academies';
import { confirm } from '@/components/ConfirmDialog';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { openSection } from '@/navigation/navigationRef';

interface AcademyValues {
  name: string;
  description: string;
  region: Region | null;
  location: Point | null;
  photos: StoredPhoto[];
  instructors: AthleteSummary[];
}

function valuesOf(academy: Academy): AcademyValues {
  const { name, description, location, region, regionLabel: label, timeZone, photoFiles, instructors } = academy;
  return {
    name,
    description,
    location,
    region: { id: region, kind: 'city', name: label, label, location, timeZone },
    photos: photoFiles,
    instructors,
  };
}

/** `academy` is missing for a new one. */
const NEW_ACADEMY = {
  followerCount: 0,
  isFollowing: false,
  hasFees: false,
  address: '',
  phone: '',
  link: '',
  dropIn: null,
  visitorNote: '',
  isPublished: false,
  role: 'owner',
  membership: 'member',
  teaching: 'none',
  isOfferedOwnership: false,
  nextOwner: null,
  requestCount: 0,
} as const;

export function useAcademyEditor(academy: Academy | undefined, draftKey: string | undefined) {
  const { t } = useTranslation();
  const me = useMe();
  const navigation = useNavigation();
  const { submit, isBusy, draft } = useWrite(academy ? changeAcademy : createAcademy, draftKey);
  const deletion = useWrite(deleteAcademy);
  const start = draft?.preview ?? academy;
  const [id] = useState(() => start?.id ?? nanoid());
  const form = useForm<AcademyValues>(
    start
      ? valuesOf(start)
      : { name: '', description: '', region: me.regions[0] ?? null, location: null, photos: [], instructors: [] },
  );
  const leave = useLeaveGuard(form.isDirty);

  async function save() {
    const { name, description, region, location, photos, instructors } = form.values;
    const isValid = form.check({
      name: checkTitle(name),
      description: checkText(description, LIMITS.longText),
      region: region ? undefined : { code: 'not_a_city' },
      location: checkPresent(location) && { code: 'pin_needed' },
    });
    if (!isValid || !region || !location) return;

    const details = {
      name: tidyLine(name),
      description: description.trim(),
      region: region.id,
      location,
      instructorIds: instructors.map((athlete) => athlete.id),
    };
    const outcome = await submit({
      input: { ...details, photoIds: photos.map((photo) => photo.id) },
      preview: {
        ...(academy ?? { ...NEW_ACADEMY, id, ownerId: me.id, askedInstructors: [] }),
        ...details,
        regionLabel: region.label,
        timeZone: region.timeZone ?? me.timeZone,
        utcOffsets: region.utcOffsets ?? academy?.utcOffsets ?? me.utcOffsets,
        photoUrl: photos[0]?.url ?? null,
        photos: photos.map(({ url }) => url),
        photoFiles: photos,
        instructors,
      },
    });
    if (outcome.state === 'refused') form.refuse(outcome.failure);
    else if (academy) leave();
    else leave(() => navigation.dispatch(StackActions.replace('Academy', { id })));
  }

  async function remove() {
    const title = t('academy.deleteTitle', { name: academy?.name });
    const isConfirmed = await confirm({ title, body: t('academy.deleteBody'), action: t('academy.delete') });
    if (isConfirmed && (await deletion.run(id))) leave(() => openSection('Academies'));
  }

  return { form, save, remove, isBusy };
}
