import { hasRole } from '@jiu-jitsu/domain/members';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Stack } from '@/components/Layout';
import { ListRow, ListSection } from '@/components/ListRow';
import { PlaceView } from '@/components/map/PlaceView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import type { ScreenProps } from '@/navigation/types';
import type { Shown } from '@/store/outbox/overlays';

import { NextLessons } from './classes/Lessons';
import { StaffToday } from './classes/StaffToday';
import { Instructors, VisitorInfo } from './page/About';
import { Cover } from './page/Cover';
import { ShareButton } from './page/ShareButton';
import { Shortcuts } from './page/Shortcuts';
import { Ties } from './page/Ties';
import { WithAcademy } from './WithAcademy';

function Today({ academy }: { academy: Academy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, requestCount } = academy;
  return (
    <StaffToday academy={academy}>
      {requestCount > 0 && (
        <ListRow
          icon="user-plus"
          tone="warning"
          title={t('members.requests')}
          aside={String(requestCount)}
          onPress={() => navigation.navigate('Roster', { id })}
        />
      )}
    </StaffToday>
  );
}

function Page({ academy }: { academy: Shown<Academy> }) {
  const { t } = useTranslation();
  const { isPhone } = useBreakpoint();
  // The top of the page is painted first. The map and the rest follow in a render that a tap can interrupt.
  const isWhole = useDeferredValue(true, false);
  const isStaff = hasRole(academy.role, 'coach');
  const { description, address, location, regionLabel } = academy;
  return (
    <Screen title={t('academy.title')}>
      <View>
        <Cover academy={academy} />
        <ShareButton academy={academy} />
      </View>
      <Stack style={!isPhone && styles.columns}>
        <Stack grows={!isPhone}>
          {!isStaff && <Ties academy={academy} />}
          <Shortcuts academy={academy} />
          {isWhole && (isStaff ? <Today academy={academy} /> : <NextLessons academy={academy} />)}
          {isStaff && <Ties academy={academy} />}
          <Stack gap="xxs">
            {description ? <Text selectable>{description}</Text> : null}
            <Text variant="caption">{t('academy.followers', { count: academy.followerCount })}</Text>
          </Stack>
        </Stack>
        {isWhole && (
          <Stack style={!isPhone && styles.side}>
            <VisitorInfo academy={academy} />
            <ListSection title={t('academy.location')}>
              <PlaceView place={{ ...location, label: address || regionLabel }} />
            </ListSection>
            <Instructors academy={academy} />
          </Stack>
        )}
      </Stack>
    </Screen>
  );
}

export function AcademyScreen({ route }: ScreenProps<'Academy'>) {
  return (
    <WithAcademy id={route.params.id} title={useTranslation().t('academy.title')}>
      {(academy) => <Page academy={academy} />}
    </WithAcademy>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', columnGap: 28 },
  side: { width: 300 },
});
