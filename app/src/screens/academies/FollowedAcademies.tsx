import type { PublicProfile } from '@jiu-jitsu/domain/schemas/athletes';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconLine } from '@/components/IconLine';
import { Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { radii, space, TOUCH_SIZE } from '@/constants/theme';
import { useMe } from '@/hooks/useMe';

import { useFollowedAcademies } from './useAcademies';

const FIRST_SHOWN = 2;

/** Links to an athlete's academies, in the head of their profile. */
export function FollowedAcademies({ athlete }: { athlete: PublicProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { query, academies } = useFollowedAcademies(athlete.id);
  const isPrivate = useMe().id !== athlete.id && athlete.isMinor;
  if (isPrivate || academies.length === 0) return null;

  const hasMore = query.hasNextPage || (!isOpen && academies.length > FIRST_SHOWN);
  return (
    <Row gap="xs" wraps style={styles.links}>
      {academies.slice(0, isOpen ? undefined : FIRST_SHOWN).map(({ id, name }) => (
        <Touchable key={id} onPress={() => navigation.navigate('Academy', { id })} style={styles.link}>
          <IconLine icon="home" tone="info" text={name} />
        </Touchable>
      ))}
      {hasMore && (
        <Touchable onPress={() => (isOpen ? query.fetchNextPage() : setIsOpen(true))} style={styles.link}>
          <IconLine icon="more-horizontal" tone="info" text={t('search.showMore')} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The links are a thumb high, but stand as close to their neighbours as lines of text.
  links: { marginVertical: -space.sm, rowGap: 0 },
  link: { minHeight: TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center', borderRadius: radii.sm },
});
