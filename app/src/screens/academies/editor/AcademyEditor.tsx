import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { StoredPhoto } from '@jiu-jitsu/domain/schemas/athletes';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormFooter } from '@/components/form/FormFooter';
import { PointField } from '@/components/form/PointField';
import { RegionField } from '@/components/form/RegionField';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { usePhotoUpload } from '@/hooks/usePhotoUpload';
import type { ScreenProps } from '@/navigation/types';

import { WithAcademy } from '../WithAcademy';
import { InstructorFields } from './InstructorFields';
import { PhotoFields } from './PhotoFields';
import { useAcademyEditor } from './useAcademyEditor';

function AcademyEditor({ academy, draftKey }: { academy?: Academy; draftKey?: string }) {
  const { t } = useTranslation();
  const { form, save, remove, isBusy } = useAcademyEditor(academy, draftKey);
  // A photo may be removed while another uploads, so the upload adds to the list as it is by then.
  const photos = useRef<StoredPhoto[]>([]);
  useEffect(() => {
    photos.current = form.values.photos;
  });
  const upload = usePhotoUpload((photo) => form.set({ photos: [...photos.current, photo] }));

  return (
    <Screen
      title={t(academy ? 'academy.edit' : 'academy.create')}
      width="form"
      footer={<FormFooter failure={form.failure} isBusy={isBusy} disabled={upload.progress !== null} onPress={save} />}
    >
      <Card>
        <TextField label={t('academy.name')} autoCapitalize="words" {...form.field('name')} />
        <TextField label={t('academy.description')} multiline {...form.field('description')} />
      </Card>
      <Card title={t('academy.location')}>
        <RegionField label={t('profile.city')} hint={t('academy.cityHint')} kind="city" {...form.field('region')} />
        <PointField
          label={t('academy.pin')}
          hint={t('academy.pinHint')}
          near={form.values.region?.location}
          {...form.field('location')}
        />
      </Card>
      <PhotoFields {...form.field('photos')} upload={upload} />
      <InstructorFields {...form.field('instructors')} />
      {academy && <Button kind="danger" icon="trash-2" label={t('academy.delete')} onPress={remove} />}
    </Screen>
  );
}

export function NewAcademyScreen({ route }: ScreenProps<'NewAcademy'>) {
  return <AcademyEditor draftKey={route.params?.draft} />;
}

export function EditAcademyScreen({ route: { params } }: ScreenProps<'EditAcademy'>) {
  return (
    <WithAcademy id={params.id} title={useTranslation().t('academy.edit')} isForOwner>
      {(academy) => <AcademyEditor academy={academy} draftKey={params.draft} />}
    </WithAcademy>
  );
}
