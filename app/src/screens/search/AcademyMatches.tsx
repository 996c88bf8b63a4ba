import type { AcademyResult, SearchResult } from '@jiu-jitsu/domain/schemas/search';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { academySearchRead, type SearchTerms } from '@/api/search';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, radii, space } from '@/constants/theme';
import { useSearch } from '@/hooks/useSearch';

import { AcademyResultRow } from './AcademyResultRow';

const SHOWN = { besideAthletes: 2, alone: 5 };

/** The few academies to show above these athletes. One that matches only loosely must not push a right answer down. */
export function useAcademyMatches({ q, region, challengeable }: SearchTerms, athletes: SearchResult[]) {
  const { items, isLoading } = useSearch(academySearchRead, q && !challengeable ? { q, region } : { q: '' });
  const hasRightAnswer = [...athletes, ...items].some(({ nearMatch }) => !nearMatch);
  const academies = items
    .filter(({ nearMatch }) => !nearMatch || !hasRightAnswer)
    .slice(0, athletes.length > 0 ? SHOWN.besideAthletes : SHOWN.alone);
  return { academies, isLoading };
}

export function AcademyMatches({
  academies,
  terms: { q, region },
}: {
  academies: AcademyResult[];
  terms: SearchTerms;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.section}>
      <Row style={styles.heading}>
        <Text variant="label" role="heading" aria-level={2}>
          {t('nav.academies')}
        </Text>
        <Button
          kind="text"
          label={t('search.allAcademies')}
          onPress={() => navigation.navigate('Academies', { q, region })}
        />
      </Row>
      {academies.map((academy) => (
        <AcademyResultRow key={academy.id} academy={academy} q={q} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    paddingHorizontal: space.sm,
    paddingBottom: space.xxs,
    borderRadius: radii.md,
    backgroundColor: colors.field,
  },
  heading: { justifyContent: 'space-between' },
});
