import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { photoAddress } from '@/api/photos';
import { radii, space, tones } from '@/constants/theme';

export function PhotoStrip({ urls }: { urls: string[] }) {
  const { t } = useTranslation();
  const photos = urls.map((url, index) => (
    <Image
      key={url}
      source={photoAddress(url, 'large')}
      accessibilityLabel={t('academy.photo', { number: index + 1 })}
      draggable={false}
      style={[styles.photo, urls.length === 1 && styles.alone]}
    />
  ));
  if (photos.length < 2) return photos;
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.strip}>
      {photos}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.xs },
  photo: { width: 300, height: 200, borderRadius: radii.lg, backgroundColor: tones.brand.tint },
  alone: { width: '100%' },
});
