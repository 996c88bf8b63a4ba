import type { AttendanceStatus } from '@jiu-jitsu/domain/attendance';
import { useTranslation } from 'react-i18next';

import { Badge, WaitingBadge } from '@/components/Badge';
import { Row } from '@/components/Layout';

const TONES = { confirmed: 'info', checked_in: 'success', absent: 'danger' } as const;

export function AttendanceBadge({ status, isWaiting }: { status: AttendanceStatus | null; isWaiting?: boolean }) {
  const { t } = useTranslation();
  if (!status && !isWaiting) return null;
  return (
    <Row gap="xs" wraps>
      {status && <Badge tone={TONES[status]} label={t(`attendance.status.${status}`)} />}
      {isWaiting && <WaitingBadge />}
    </Row>
  );
}
