import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SERVER_URL } from '@/api/client';
import { joinCodeRead } from '@/api/members';
import { Button } from '@/components/Button';
import { Card } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/States';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/theme';
import { useRead } from '@/hooks/useRead';
import { shareLink } from '@/hooks/useSharing';
import type { ScreenProps } from '@/navigation/types';

import { WithAcademy } from '../WithAcademy';
import { printSheet } from './printSheet';

const CODE_SIZE = 220;

function JoinSheet({ academy: { id, name } }: { academy: Academy }) {
  const { t } = useTranslation();
  const query = useRead(joinCodeRead, { id, origin: SERVER_URL });
  const words = { academy: name, heading: t('members.sheet.heading'), steps: t('members.sheet.steps') };
  const webAddress = `${SERVER_URL}/academies/${id}/join-sheet`;
  return (
    <Screen title={t('members.sheet.title')} width="card">
      <Loaded query={query}>
        {(code) => (
          <>
            <Card style={{ alignItems: 'center' }}>
              <Text variant="title" isCentered>
                {name}
              </Text>
              <Text variant="strong" tone="brand" isCentered>
                {words.heading}
              </Text>
              <View role="img" aria-label={code.url} style={{ padding: space.xs }}>
                <Svg width={CODE_SIZE} height={CODE_SIZE} viewBox={`0 0 ${code.size} ${code.size}`}>
                  <Path d={code.path} fill={colors.text} />
                </Svg>
              </View>
              <Text variant="caption" isCentered>
                {words.steps}
              </Text>
            </Card>
            <Button
              icon="printer"
              label={t('members.sheet.print')}
              onPress={() => printSheet({ ...words, code, webAddress })}
            />
            <Button
              kind="text"
              icon="share-2"
              label={t('members.sheet.share')}
              onPress={() => shareLink(code.url, name)}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function JoinSheetScreen({ route }: ScreenProps<'JoinSheet'>) {
  return (
    <WithAcademy id={route.params.id} title={useTranslation().t('members.sheet.title')} least="coach">
      {(academy) => <JoinSheet academy={academy} />}
    </WithAcademy>
  );
}
