import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { operatorRead } from '@/api/operator';
import { Stack } from '@/components/Layout';
import { ListRow, ListSection } from '@/components/ListRow';
import { Loaded } from '@/components/States';
import { Text } from '@/components/Text';
import { useRead } from '@/hooks/useRead';

const TOPICS = ['stored', 'seen', 'location', 'academies', 'children', 'operator', 'leaving', 'conduct'] as const;

/** The privacy notice, the rules of conduct and the operator's contact. Change it whenever what it says changes. */
export function Terms() {
  const { t } = useTranslation();
  const operator = useRead(operatorRead);
  return (
    <Stack gap="lg" testID="terms">
      {TOPICS.map((topic) => (
        <Stack key={topic} gap="xxs">
          <Text variant="heading" role="heading" aria-level={2}>
            {t(`terms.${topic}.title`)}
          </Text>
          <Text>{t(`terms.${topic}.body`)}</Text>
        </Stack>
      ))}
      <Loaded query={operator}>
        {({ contactEmail, termsUrl }) => (
          <ListSection title={t('terms.contact')}>
            {contactEmail ? (
              <ListRow
                icon="mail"
                title={t('terms.write')}
                detail={contactEmail}
                onPress={() => Linking.openURL(`mailto:${contactEmail}`)}
              />
            ) : (
              <Text variant="caption">{t('terms.noContact')}</Text>
            )}
            {termsUrl && (
              <ListRow
                icon="file-text"
                title={t('terms.ownTerms')}
                detail={termsUrl}
                onPress={() => Linking.openURL(termsUrl)}
              />
            )}
          </ListSection>
        )}
      </Loaded>
    </Stack>
  );
}
