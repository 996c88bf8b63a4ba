import { LIMITS } from '@jiu-jitsu/domain/limits';
import type { AthleteSummary } from '@jiu-jitsu/domain/schemas/athletes';
import { useTranslation } from 'react-i18next';

import { AthleteRow } from '@/components/AthleteRow';
import { SearchField } from '@/components/form/SearchField';
import { Stack } from '@/components/Layout';
import { Sheet } from '@/components/Overlay';
import { EmptyState, Loaded } from '@/components/States';
import { Text } from '@/components/Text';
import { useSettledText } from '@/hooks/useSettledText';

import { useFollowers } from '../useFollowers';

interface WalkInSheetProps {
  academyId: string;
  presentIds: ReadonlySet<string>;
  onPick(athlete: AthleteSummary): void;
  onClose(): void;
}

export function WalkInSheet({ academyId, presentIds, onPick, onClose }: WalkInSheetProps) {
  const { t } = useTranslation();
  const typing = useSettledText();
  const { query, followers } = useFollowers(academyId, typing.settled);
  const offered = followers.filter(({ id }) => !presentIds.has(id));
  return (
    <Sheet title={t('attendance.addWalkIn')} onClose={onClose}>
      <SearchField typing={typing} label={t('academy.findFollower')} />
      <Stack gap="xs" style={{ minHeight: 480 }}>
        <Loaded query={query}>
          {() =>
            offered.length === 0 ? (
              <EmptyState icon="users" title={t('academy.noFollowers')} body={t('academy.noFollowersBody')} />
            ) : (
              offered
                .slice(0, LIMITS.pageSize)
                .map((athlete) => <AthleteRow key={athlete.id} athlete={athlete} onPress={() => onPick(athlete)} />)
            )
          }
        </Loaded>
        {offered.length > LIMITS.pageSize && <Text variant="caption">{t('attendance.typeForMore')}</Text>}
      </Stack>
    </Sheet>
  );
}
