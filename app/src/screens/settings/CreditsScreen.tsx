import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';

const CREDITS = [
  { use: 'cities', icon: 'map-pin', source: 'GeoNames', licence: 'CC BY 4.0', url: 'https://www.geonames.org' },
  { use: 'cities', icon: 'map-pin', source: 'Unicode CLDR', licence: 'Unicode-3.0', url: 'https://cldr.unicode.org' },
  { use: 'states', icon: 'map', source: 'iso3166-2-db', licence: 'MIT', url: 'https://github.com/esosedi/3166' },
  {
    use: 'outlines',
    icon: 'globe',
    source: 'Natural Earth, world-atlas',
    licence: 'ISC',
    url: 'https://www.naturalearthdata.com',
  },
  {
    use: 'font',
    icon: 'type',
    source: 'Inter',
    licence: 'SIL OFL 1.1',
    url: 'https://fonts.google.com/specimen/Inter',
  },
  {
    use: 'font',
    icon: 'type',
    source: 'Montserrat',
    licence: 'SIL OFL 1.1',
    url: 'https://fonts.google.com/specimen/Montserrat',
  },
  { use: 'icons', icon: 'feather', source: 'Feather', licence: 'MIT', url: 'https://feathericons.com' },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.credits')} width="form">
      <Card gap="xs">
        {CREDITS.map(({ use, icon, source, licence, url }) => (
          <ActionRow
            key={source}
            role="link"
            icon={icon}
            label={source}
            detail={t(`credits.${use}`, { licence })}
            trailing={<Icon name="external-link" size={16} />}
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </Card>
      <Notice text={t('settings.translationsNote')} />
    </Screen>
  );
}
