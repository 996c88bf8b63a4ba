import { characters } from '@jiu-jitsu/domain/text';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { photoAddress } from '@/api/photos';
import { tones } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  photoUrl: string | null;
  size?: number;
}

function initials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return [words[0], words.length > 1 ? words.at(-1) : '']
    .map((word) => characters(word ?? '')[0] ?? '')
    .join('')
    .toUpperCase();
}

/** The photo over the initials, which show while it loads, offline, and when there is none. */
export function Avatar({ name, photoUrl, size = 48 }: AvatarProps) {
  const letters = initials(name);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, borderRadius: size / 2 }]}>
      {letters ? (
        <Text
          variant="heading"
          tone="info"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {letters}
        </Text>
      ) : (
        <Icon name="user" size={size * 0.44} color={tones.info.ink} />
      )}
      {photoUrl && (
        <Image
          source={photoAddress(photoUrl, size > 96 ? 'large' : 'small')}
          recyclingKey={photoUrl}
          alt=""
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { backgroundColor: tones.info.tint, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
