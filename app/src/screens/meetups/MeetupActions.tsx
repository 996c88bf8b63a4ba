import type { PublicProfile } from '@jiu-jitsu/domain/schemas/athletes';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Row, Stack } from '@/components/Layout';

import { BeltVerdict } from './BeltVerdict';

/** Challenge opens the editor even when the belts rule it out, since the editor explains why. */
export function MeetupActions({ athlete }: { athlete: PublicProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = (editor: 'InviteEditor' | 'ChallengeEditor') => () => navigation.navigate(editor, { id: athlete.id });
  return (
    <Stack gap="sm">
      <BeltVerdict opponent={athlete} />
      <Row gap="xs" wraps>
        <Button icon="send" label={t('meetup.invite')} onPress={open('InviteEditor')} style={styles.button} />
        <Button
          kind="outline"
          icon="zap"
          label={t('challenge.action')}
          onPress={open('ChallengeEditor')}
          style={styles.button}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
