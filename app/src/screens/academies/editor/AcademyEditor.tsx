import { checkPin } from '@jiu-jitsu/domain/academy';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { StoredPhoto } from '@jiu-jitsu/domain/schemas/athletes';
import type { Region } from '@jiu-jitsu/domain/schemas/regions';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormFooter } from '@/components/form/FormFooter';
import { MoneyFields } from '@/components/form/MoneyFields';
import { PointField } from '@/components/form/PointField';
import { RegionField } from '@/components/form/RegionField';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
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
  const navigation = useNavigation();
  const { form, save, remove, isBusy } = useAcademyEditor(academy, draftKey);
  // A photo may be removed while another uploads, so the upload adds to the list as it is by then.
  const photos = useRef<StoredPhoto[]>([]);
  useEffect(() => {
    photos.current = form.values.photoIds;
  });
  const upload = usePhotoUpload((photo) => form.set({ photoIds: [...photos.current, photo] }));

  /** A pin that lies far from the new city is dropped, so that the map opens at that city. */
  function chooseCity(region: Region | null): void {
    const { location } = form.values;
    form.set({ region, ...(region && location && checkPin(location, region.location) && { location: null }) });
  }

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
        <RegionField
          label={t('profile.city')}
          hint={t('academy.cityHint')}
          kind="city"
          {...form.field('region')}
          onChange={chooseCity}
        />
        <TextField label={t('academy.address')} autoComplete="off" {...form.field('address')} />
        <PointField
          label={t('academy.pin')}
          hint={t('academy.pinHint')}
          near={form.values.region?.location}
          {...form.field('location')}
        />
      </Card>
      <Card title={t('academy.visiting')}>
        <TextField label={t('members.fields.phone')} inputMode="tel" {...form.field('phone')} />
        <TextField
          label={t('academy.link')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field('link')}
        />
        <MoneyFields
          label={t('academy.dropIn')}
          hint={t('academy.dropInHint')}
          amount={form.field('dropIn')}
          currency={form.field('currency')}
        />
        <TextField label={t('academy.visitorNote')} multiline {...form.field('visitorNote')} />
        <ToggleField label={t('academy.publish')} hint={t('academy.publishHint')} {...form.field('isPublished')} />
      </Card>
      <PhotoFields {...form.field('photoIds')} upload={upload} />
      <InstructorFields {...form.field('instructorIds')} listedIds={academy?.instructorIds ?? []} />
      {academy && (
        <Button
          kind="outline"
          icon="key"
          label={t('academy.handover.title')}
          onPress={() => navigation.navigate('Handover', { id: academy.id })}
        />
      )}
      {academy && <Button kind="danger" icon="trash-2" label={t('academy.delete')} onPress={remove} />}
    </Screen>
  );
}

export function NewAcademyScreen({ route }: ScreenProps<'NewAcademy'>) {
  return <AcademyEditor draftKey={route.params?.draft} />;
}

export function EditAcademyScreen({ route: { params } }: ScreenProps<'EditAcademy'>) {
  return (
    <WithAcademy id={params.id} title={useTranslation().t('academy.edit')} least="owner">
      {(academy) => <AcademyEditor academy={academy} draftKey={params.draft} />}
    </WithAcademy>
  );
}
