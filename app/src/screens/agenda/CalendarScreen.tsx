import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { calendarFeedRead, createCalendarFeed, endCalendarFeed } from '@/api/agenda';
import { Button } from '@/components/Button';
import { confirm } from '@/components/ConfirmDialog';
import { IconTile } from '@/components/Icon';
import { Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/States';
import { Text } from '@/components/Text';
import { showFailure } from '@/components/Toasts';
import { colors, radii, space } from '@/constants/theme';
import { useRead } from '@/hooks/useRead';
import { shareLink } from '@/hooks/useSharing';
import { useWrite } from '@/hooks/useWrite';

function NewLink({ url }: { url: string }) {
  const { t } = useTranslation();
  // Calendar apps subscribe to a webcal address. With none installed, the link is offered for copying.
  const subscribe = () => Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() => shareLink(url));
  return (
    <Stack gap="xs">
      <Text selectable variant="caption" tone="brand" testID="calendar-url" style={styles.url}>
        {url}
      </Text>
      <Notice tone="warning" icon="lock" text={t('calendar.secret')} />
      <Button icon="calendar" label={t('calendar.open')} onPress={subscribe} />
      <Button kind="outline" icon="copy" label={t('calendar.copy')} onPress={() => shareLink(url)} />
    </Stack>
  );
}

export function CalendarScreen() {
  const { t } = useTranslation();
  const query = useRead(calendarFeedRead);
  const [create, end] = [useWrite(createCalendarFeed), useWrite(endCalendarFeed)];
  // The server cannot be asked for the link again, so it is shown once.
  const [url, setUrl] = useState<string>();
  const confirmEnding = (action: string) => confirm({ title: action, body: t('calendar.endBody'), action });

  async function makeLink(isReplacing: boolean): Promise<void> {
    if (isReplacing && !(await confirmEnding(t('calendar.replace')))) return;
    const outcome = await create.submit();
    if (outcome.state === 'refused') showFailure(outcome.failure);
    if (outcome.state === 'saved') setUrl(outcome.reply.url);
  }

  async function stop(): Promise<void> {
    if ((await confirmEnding(t('calendar.stop'))) && (await end.run())) setUrl(undefined);
  }

  return (
    <Screen title={t('calendar.title')} width="form">
      <IconTile name="calendar" tone="info" size={56} />
      <Text>{t('calendar.about')}</Text>
      {url && <NewLink url={url} />}
      <Loaded query={query}>
        {({ isOn }) =>
          isOn || url ? (
            <Stack gap="xs">
              {!url && <Notice tone="success" icon="check-circle" text={t('calendar.isOn')} />}
              <Button kind="text" label={t('calendar.replace')} isBusy={create.isBusy} onPress={() => makeLink(true)} />
              <Button kind="danger" label={t('calendar.stop')} isBusy={end.isBusy} onPress={stop} />
            </Stack>
          ) : (
            <Button icon="link" label={t('calendar.create')} isBusy={create.isBusy} onPress={() => makeLink(false)} />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  url: { padding: space.sm, borderRadius: radii.md, backgroundColor: colors.field },
});
