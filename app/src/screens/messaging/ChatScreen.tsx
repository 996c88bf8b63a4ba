import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { WaitingBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { EmptyState, ErrorState, LoadingRows } from '@/components/States';
import { Text } from '@/components/Text';
import { colors, radii, space, tones } from '@/constants/theme';
import { useMe } from '@/hooks/useMe';
import { useFormat } from '@/i18n/format';
import { openLink } from '@/navigation/navigationRef';
import type { ScreenProps } from '@/navigation/types';

import { Composer } from './Composer';
import { useChat, type ShownMessage } from './useChat';

function Bubble({ message: { senderId, body, sentAt, isWaiting }, name }: { message: ShownMessage; name?: string }) {
  const { t } = useTranslation();
  const isOwn = senderId === useMe().id;
  const time = useFormat().instant(sentAt);
  return (
    <Stack
      gap="xxs"
      accessible
      role="article"
      aria-label={t(isOwn ? 'chat.spokenOwn' : 'chat.spokenOther', { name, time, body })}
      style={[styles.bubble, isOwn ? styles.own : styles.other]}
    >
      <Text selectable>{body}</Text>
      {isWaiting ? (
        <WaitingBadge />
      ) : (
        <Text variant="caption" tone="brand">
          {time}
        </Text>
      )}
    </Stack>
  );
}

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const { thread, query, messages, isUnsent, isGone } = useChat(id);
  const list = useRef<FlatList<ShownMessage>>(null);
  if (isGone) {
    return (
      <Screen title={t('chat.title')} width="form">
        <EmptyState icon="slash" title={t('common.notAvailable')} />
      </Screen>
    );
  }

  function listState() {
    if (query.error && !isUnsent) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (messages.length > 0) return null;
    if (!query.currentData && !isUnsent) return <LoadingRows />;
    return <EmptyState icon="message-circle" title={t('chat.empty')} body={t('chat.emptyBody')} />;
  }
  const name = thread?.partner?.displayName;
  const footer =
    thread?.partner === null ? (
      <Notice text={t('errors.chat_closed')} />
    ) : (
      <Composer
        threadId={id}
        partnerName={name}
        onSend={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
      />
    );

  return (
    <Screen title={name ?? t('chat.title')} width="form" isFixed footer={footer}>
      {thread && (
        <Button
          kind="text"
          icon={thread.kind === 'invite' ? 'send' : 'zap'}
          label={t(`chat.open.${thread.kind}`)}
          onPress={() => openLink({ name: thread.kind === 'invite' ? 'Invite' : 'Challenge', params: { id } })}
        />
      )}
      {listState()}
      {/* FlashList 2 cannot be inverted, which is what keeps a chat at its newest line. */}
      <FlatList
        ref={list}
        inverted
        tabIndex={0}
        data={messages}
        keyExtractor={(message) => message.id}
        renderItem={({ item }) => <Bubble message={item} name={name} />}
        onEndReached={() => query.hasNextPage && !query.isFetching && !query.error && query.fetchNextPage()}
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '85%', marginVertical: space.xxs, padding: space.sm, borderRadius: radii.md },
  own: { alignSelf: 'flex-end', backgroundColor: tones.brand.tint },
  other: { alignSelf: 'flex-start', borderWidth: 1, borderColor: colors.line },
});
