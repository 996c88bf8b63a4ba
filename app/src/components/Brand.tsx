import { BELTS } from '@jiu-jitsu/domain/belts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BeltBar } from './Belt';
import { Row, Stack } from './Layout';
import { Logo } from './Logo';
import { Text } from './Text';

export function Brand({ isLarge }: { isLarge?: boolean }) {
  const { t } = useTranslation();
  return (
    <Stack gap={isLarge ? 'lg' : 'sm'} style={styles.brand}>
      <Logo size={isLarge ? 112 : 72} />
      <Text variant={isLarge ? 'display' : 'title'} role="heading" isCentered>
        {t('app.name')}
      </Text>
      <Text tone="brand" isCentered>
        {t('app.tagline')}
      </Text>
      <Row gap="xxs">
        {BELTS.map((belt, stripes) => (
          <BeltBar key={belt} belt={belt} stripes={stripes} width={isLarge ? 72 : 56} />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ brand: { alignItems: 'center' } });
