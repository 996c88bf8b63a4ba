import { LANGUAGES, type Language } from '@jiu-jitsu/domain/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, fonts, radii, space, tones, TOUCH_SIZE } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { chooseLanguage, useLanguage } from '@/i18n';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { showFailure } from './Toasts';
import { Touchable } from './Touchable';

interface LanguageChoiceProps {
  testIDPrefix: string;
  /** Shows every language at once. Otherwise a phone has them in one line, which scrolls. */
  wraps?: boolean;
  onChosen?(language: Language): void;
}

export function LanguageChoice({ testIDPrefix, wraps, onChosen }: LanguageChoiceProps) {
  const { t } = useTranslation();
  const current = useLanguage();
  const isOneLine = useBreakpoint().isPhone && !wraps;
  // The reader's language comes first, where it is in view. A choice does not move the others.
  const [languages] = useState(() => [current, ...LANGUAGES.filter((language) => language !== current)]);
  const choose = (language: Language) =>
    chooseLanguage(language).then(
      () => onChosen?.(language),
      () => showFailure({ status: 0, code: 'needs_connection' }),
    );

  const names = (
    <View role="radiogroup" aria-label={t('welcome.language')} style={[styles.names, !isOneLine && styles.wrapped]}>
      {languages.map((language) => (
        <Touchable
          key={language}
          role="radio"
          aria-checked={language === current}
          testID={`${testIDPrefix}-${language}`}
          onPress={() => choose(language)}
          style={[styles.language, language === current && styles.current]}
        >
          <Text style={styles.name}>{LANGUAGE_NAMES[language]}</Text>
        </Touchable>
      ))}
    </View>
  );
  if (!isOneLine) return names;
  return (
    <Row gap="xs">
      <Icon name="globe" size={18} />
      <ScrollView horizontal keyboardShouldPersistTaps="handled">
        {names}
      </ScrollView>
      <Icon name="chevron-right" size={18} />
    </Row>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row' },
  wrapped: { flexWrap: 'wrap' },
  language: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: space.sm, borderRadius: radii.pill },
  current: { backgroundColor: tones.brand.tint },
  name: { fontFamily: fonts.strong, fontSize: 14, color: colors.brandDeep },
});
