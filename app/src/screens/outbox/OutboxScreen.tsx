import { useTranslation } from 'react-i18next';

import { Badge, WaitingBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { confirm } from '@/components/ConfirmDialog';
import { Card, Row } from '@/components/Layout';
import { FailureNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { openLink } from '@/navigation/navigationRef';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { discardWrites } from '@/store/outbox/flush';
import type { QueuedWrite } from '@/store/outbox/slice';

function UnsentWrite({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { failure, reopen, typedText } = write;

  async function discard() {
    const question = { title: t('common.discardTitle'), body: t('common.discardBody'), action: t('common.discard') };
    if (!typedText || (await confirm(question))) await dispatch(discardWrites([write]));
  }

  return (
    <Card title={t(write.label)} edge={failure ? 'danger' : 'warning'} gap="sm">
      {failure ? <Badge tone="danger" label={t('outbox.refused')} /> : <WaitingBadge />}
      {typedText ? <Text selectable>{typedText}</Text> : null}
      <FailureNotice failure={failure} />
      {failure && (
        <Row wraps>
          {reopen && (
            <Button
              icon="edit-2"
              label={t('common.edit')}
              onPress={() => openLink({ name: reopen.name, params: { ...reopen.params, draft: write.key } })}
            />
          )}
          <Button kind="danger" label={t('common.discard')} onPress={discard} />
        </Row>
      )}
    </Card>
  );
}

export function OutboxScreen() {
  const { t } = useTranslation();
  const unsent = useStoreSelector(({ outbox }) => outbox).filter(({ state }) => state !== 'sent');
  return (
    <Screen title={t('outbox.title')} width="form">
      {unsent.map((write) => (
        <UnsentWrite key={write.key} write={write} />
      ))}
      {unsent.length === 0 && (
        <EmptyState icon="check" tone="success" title={t('outbox.empty')} body={t('outbox.emptyBody')} />
      )}
    </Screen>
  );
}
