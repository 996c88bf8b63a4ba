import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { unblockPerson } from '@/api/safety';
import { WaitingBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { confirm } from '@/components/ConfirmDialog';
import { Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useWrite } from '@/hooks/useWrite';

import { useBlock, useOwnBlock } from './useBlock';
import { useForgetIfUnavailable } from './useForgetIfUnavailable';

interface SafetyActionsProps {
  athleteId: string;
  /** Absent on a profile that is not available, which still offers both actions. */
  name?: string;
  isUnavailable: boolean;
}

export function SafetyActions({ athleteId: id, name, isUnavailable }: SafetyActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { blocked, isLooking } = useOwnBlock(id, isUnavailable);
  const block = useBlock();
  const unblock = useWrite(unblockPerson);
  useForgetIfUnavailable(id, isUnavailable && !blocked);

  async function askToBlock(): Promise<void> {
    const title = name ? t('safety.blockTitle', { name }) : t('safety.blockUnnamedTitle');
    if (await confirm({ title, body: t('safety.blockBody'), action: t('safety.block') })) await block(id, name);
  }

  return (
    <>
      {blocked && (
        <Notice icon="slash" text={t('safety.blockedNotice')}>
          {blocked.isWaiting && <WaitingBadge />}
        </Notice>
      )}
      <Row wraps>
        {blocked ? (
          <Button
            kind="outline"
            icon="user-check"
            label={t('safety.unblock')}
            onPress={() => unblock.run(blocked)}
            style={styles.action}
          />
        ) : (
          <Button
            kind="danger"
            icon="slash"
            label={t('safety.block')}
            isBusy={isLooking}
            onPress={askToBlock}
            style={styles.action}
          />
        )}
        <Button
          kind="outline"
          icon="flag"
          label={t('safety.report')}
          onPress={() => navigation.navigate('Report', { id })}
          style={styles.action}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
