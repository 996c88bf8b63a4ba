import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, WaitingBadge } from '@/components/Badge';
import { Button, IconButton } from '@/components/Button';
import { confirmDiscard } from '@/components/ConfirmDialog';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { ListRow, ListSection } from '@/components/ListRow';
import { FailureNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import { openLink } from '@/navigation/navigationRef';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { abandonWrite } from '@/store/outbox/flush';
import { selectUnsent, type QueuedWrite } from '@/store/outbox/slice';

function UnsentWrite({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useStoreDispatch();
  const { about, failure, reopen, typedText } = write;
  const isRefused = write.state === 'refused';
  const [title = '', ...details] = [
    about?.name,
    // An earlier release may have stored a text's key that is gone.
    t(write.label, { defaultValue: t('outbox.change') }) as string,
    ...(about?.details ?? []).map((key) => t(key, { defaultValue: '' }) as string),
    about?.date && format.date(about.date),
  ].flatMap((part) => part || []);

  async function discard() {
    const losesNothing = isRefused && !typedText;
    if (losesNothing || (await confirmDiscard())) await dispatch(abandonWrite(write));
  }

  return (
    <Stack gap="xs" testID="unsent-write" style={styles.write}>
      <ListRow
        title={title}
        detail={details.join(' · ')}
        onPress={about && (() => openLink(about.link))}
        aside={about && <Icon name="chevron-right" size={18} color={colors.muted} />}
        trailing={<IconButton icon="trash-2" label={t('common.discard')} onPress={discard} />}
      >
        <Row style={styles.state}>
          {isRefused ? <Badge tone="danger" label={t('outbox.refused')} /> : <WaitingBadge />}
        </Row>
      </ListRow>
      {typedText ? <Text selectable>{typedText}</Text> : null}
      <FailureNotice failure={failure} />
      {failure && !isRefused && <Text variant="caption">{t('outbox.stuck')}</Text>}
      {isRefused && reopen && (
        <Button
          kind="outline"
          icon="edit-2"
          label={t('common.edit')}
          onPress={() => openLink({ name: reopen.name, params: { ...reopen.params, draft: write.key } })}
        />
      )}
    </Stack>
  );
}

export function OutboxScreen() {
  const { t } = useTranslation();
  const unsent = useStoreSelector(selectUnsent);
  return (
    <Screen title={t('outbox.title')} width="form">
      {unsent.length > 0 ? (
        <ListSection>
          {unsent.map((write) => (
            <UnsentWrite key={write.key} write={write} />
          ))}
        </ListSection>
      ) : (
        <EmptyState icon="check" tone="success" title={t('outbox.empty')} body={t('outbox.emptyBody')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  write: { paddingBottom: space.xs },
  state: { paddingTop: space.xxs },
});
