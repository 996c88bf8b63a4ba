import type { JoinRequest } from '@jiu-jitsu/domain/schemas/members';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { admitAthlete, declineRequest, joinRequestsRead } from '@/api/members';
import { AthleteRow } from '@/components/AthleteRow';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/Layout';
import { ListSection } from '@/components/ListRow';
import { space } from '@/constants/theme';
import { useRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { overlay } from '@/store/outbox/overlays';

import { AdmitSheet } from './AdmitSheet';

function useJoinRequests(academyId: string): JoinRequest[] {
  const overlays = useMemo(() => {
    const answered = (requests: JoinRequest[], { id, athlete }: { id: string; athlete: { id: string } }) =>
      requests.filter((request) => id !== academyId || request.athlete.id !== athlete.id);
    return [overlay(admitAthlete, answered), overlay(declineRequest, answered)];
  }, [academyId]);
  return useWithQueuedWrites(useRead(joinRequestsRead, academyId).currentData?.items, overlays) ?? [];
}

/** Those who wait for staff to admit them. Nothing shows while there are none. */
export function JoinRequests({ academyId }: { academyId: string }) {
  const { t } = useTranslation();
  const requests = useJoinRequests(academyId);
  const [opened, setOpened] = useState<JoinRequest>();
  return (
    <>
      {requests.length > 0 && (
        <Card edge="warning" style={{ paddingVertical: space.xs, paddingHorizontal: space.md }}>
          <ListSection title={t('members.requests')}>
            {requests.map((request) => (
              <AthleteRow
                key={request.athlete.id}
                athlete={request.athlete}
                aside={<Icon name="chevron-right" size={18} />}
                onPress={() => setOpened(request)}
              />
            ))}
          </ListSection>
        </Card>
      )}
      {opened && <AdmitSheet academyId={academyId} {...opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
