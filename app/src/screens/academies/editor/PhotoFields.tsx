import { ACADEMY_LIMITS } from '@jiu-jitsu/domain/academy';
import type { StoredPhoto } from '@jiu-jitsu/domain/schemas/athletes';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { photoAddress } from '@/api/photos';
import { Button, IconButton } from '@/components/Button';
import { Card, Row } from '@/components/Layout';
import { FailureNotice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { colors, radii, tones } from '@/constants/theme';
import type { usePhotoUpload } from '@/hooks/usePhotoUpload';

interface PhotoFieldsProps {
  value: StoredPhoto[];
  onChange(photos: StoredPhoto[]): void;
  upload: ReturnType<typeof usePhotoUpload>;
}

export function PhotoFields({ value, onChange, upload }: PhotoFieldsProps) {
  const { t } = useTranslation();
  return (
    <Card title={t('academy.photos')} gap="sm">
      <Text variant="caption">{t('academy.photosHint', { used: value.length, limit: ACADEMY_LIMITS.photos })}</Text>
      {value.length > 0 && (
        <Row gap="xs" wraps>
          {value.map((photo, index) => (
            <View key={photo.id}>
              <Image
                source={photoAddress(photo.url, 'small')}
                accessibilityLabel={t('academy.photo', { number: index + 1 })}
                style={styles.photo}
              />
              <IconButton
                icon="trash-2"
                label={t('academy.removePhoto', { number: index + 1 })}
                onPress={() => onChange(value.filter((each) => each !== photo))}
                style={styles.remove}
              />
            </View>
          ))}
        </Row>
      )}
      {upload.progress !== null && <ProgressBar label={t('photo.uploading')} fraction={upload.progress} />}
      <FailureNotice failure={upload.failure} />
      <Button
        kind="outline"
        icon="camera"
        label={t('photo.add')}
        disabled={value.length >= ACADEMY_LIMITS.photos}
        isBusy={upload.progress !== null}
        onPress={upload.pick}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 150, height: 100, borderRadius: radii.md, backgroundColor: tones.brand.tint },
  remove: { position: 'absolute', top: 2, end: 2, backgroundColor: colors.page },
});
