import type { AcademyResult } from '@jiu-jitsu/domain/schemas/search';
import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { IconTile } from '@/components/Icon';
import { Text } from '@/components/Text';

import { MarkedName } from './MarkedName';
import { PICTURE_SIZE, RowLayout } from './RowLayout';

export function AcademyResultRow({ academy, q }: { academy: AcademyResult; q: string }) {
  const navigation = useNavigation();
  const { id, name, photoUrl, regionLabel, nearMatch } = academy;

  function open(): void {
    Keyboard.dismiss();
    navigation.navigate('Academy', { id });
  }

  return (
    <RowLayout
      picture={
        photoUrl ? (
          <Avatar name={name} photoUrl={photoUrl} size={PICTURE_SIZE} />
        ) : (
          <IconTile name="home" size={PICTURE_SIZE} />
        )
      }
      name={<MarkedName name={name} q={q} />}
      nearMatch={nearMatch}
      onPress={open}
      testID="academy-result"
    >
      <Text variant="caption" tone="brand" numberOfLines={1}>
        {regionLabel}
      </Text>
    </RowLayout>
  );
}
