import { useTranslation } from 'react-i18next';

import { Badge, WaitingBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { confirmDiscard } from '@/components/ConfirmDialog';
import { Card, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { FailureNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/format';
import { openLink } from '@/navigation/navigationRef';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { abandonWrite } from '@/store/outbox/flush';
import { selectUnsent, type QueuedWrite } from '@/store/outbox/slice';

function UnsentWrite({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const format = useFormat();
  const { about, failure, reopen, typedText } = write;
  const details = [...(about?.details ?? []).map((key) => t(key) as string), about?.date && format.date(about.date)];
  const summary = [about?.name, ...details].filter(Boolean).join(' · ');
  const isRefused = write.state === 'refused';

  async function discard() {
    const losesNothing = isRefused && !typedText;
    if (losesNothing || (await confirmDiscard())) await dispatch(abandonWrite(write));
  }

  return (
    <Card title={t(write.label)} edge={isRefused ? 'danger' : 'warning'} gap="sm">
      {about && <ListRow title={summary || t('outbox.open')} onPress={() => openLink(about.link)} />}
      {isRefused ? <Badge tone="danger" label={t('outbox.refused')} /> : <WaitingBadge />}
      {typedText ? <Text selectable>{typedText}</Text> : null}
      <FailureNotice failure={failure} />
      {failure && !isRefused && <Text variant="caption">{t('outbox.stuck')}</Text>}
      <Row wraps>
        {isRefused && reopen && (
          <Button
            icon="edit-2"
            label={t('common.edit')}
            onPress={() => openLink({ name: reopen.name, params: { ...reopen.params, draft: write.key } })}
          />
        )}
        <Button kind="danger" label={t('common.discard')} onPress={discard} />
      </Row>
    </Card>
  );
}

export function OutboxScreen() {
  const { t } = useTranslation();
  const unsent = useStoreSelector(selectUnsent);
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
