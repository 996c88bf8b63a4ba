import { ALERT_SWITCHES } from '@jiu-jitsu/domain/notifications';
import type { AlertSettings, AlertSwitches } from '@jiu-jitsu/domain/schemas/notifications';
import { useTranslation } from 'react-i18next';

import { alertSwitchesRead, switchAlerts } from '@/api/notifications';
import { WaitingBadge } from '@/components/Badge';
import { ToggleField } from '@/components/form/ToggleField';
import { Card } from '@/components/Layout';
import { Loaded } from '@/components/States';
import { Text } from '@/components/Text';
import { useRead } from '@/hooks/useRead';
import { useWithQueuedWrites, useWrite } from '@/hooks/useWrite';
import { overlay, type Shown } from '@/store/outbox/overlays';

const OVERLAYS = [
  overlay<Shown<AlertSettings>, Partial<AlertSwitches>>(switchAlerts, (switches, changes, isWaiting) => ({
    ...switches,
    ...changes,
    isWaiting,
  })),
];

/** The Notifications card of Settings. */
export function NotificationSwitches() {
  const { t } = useTranslation();
  const query = useRead(alertSwitchesRead);
  const currentData = useWithQueuedWrites<Shown<AlertSettings> | undefined>(query.currentData, OVERLAYS);
  const { run } = useWrite(switchAlerts);

  return (
    <Card title={t('nav.notifications')} gap="xs">
      <Text variant="caption">{t('notifications.switchesHint')}</Text>
      <Loaded query={{ ...query, currentData }}>
        {(switches) =>
          ALERT_SWITCHES.filter((topic) => topic !== 'mail' || switches.canMail).map((topic) => (
            <ToggleField
              key={topic}
              label={t(`notifications.topics.${topic}`)}
              value={switches[topic]}
              onChange={(isOn) => void run({ [topic]: isOn })}
            />
          ))
        }
      </Loaded>
      {currentData?.isWaiting && <WaitingBadge />}
    </Card>
  );
}
