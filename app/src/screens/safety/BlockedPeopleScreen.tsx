import type { BlockedPerson } from '@jiu-jitsu/domain/schemas/safety';
import { useTranslation } from 'react-i18next';

import { blocksRead, unblockPerson } from '@/api/safety';
import { Avatar } from '@/components/Avatar';
import { WaitingBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { usePagedRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { useFormat } from '@/i18n/format';
import { selectBlockedPeople } from '@/store/blocked';
import { useStoreSelector } from '@/store/hooks';
import type { Shown } from '@/store/outbox/overlays';

function BlockedRow({ person, onUnblock }: { person: Shown<BlockedPerson>; onUnblock(): void }) {
  const { t } = useTranslation();
  const date = useFormat().instant(person.createdAt, { day: 'numeric', month: 'short', year: 'numeric' });
  const name = person.displayName ?? t('common.notAvailable');
  return (
    <Row testID="blocked-person">
      {person.displayName ? <Avatar name={name} photoUrl={null} /> : <IconTile name="slash" size={48} />}
      <Stack gap="xxs" grows>
        <Text variant="strong">{name}</Text>
        {person.isWaiting ? <WaitingBadge /> : <Text variant="caption">{t('safety.blockedOn', { date })}</Text>}
      </Stack>
      <Button
        kind="outline"
        label={t('safety.unblock')}
        spokenLabel={t('safety.unblockNamed', { name })}
        onPress={onUnblock}
      />
    </Row>
  );
}

export function BlockedPeopleScreen() {
  const { t } = useTranslation();
  const query = usePagedRead(blocksRead);
  const people = useStoreSelector(selectBlockedPeople);
  const unblock = useWrite(unblockPerson);
  return (
    <Screen title={t('safety.blockedPeople')} width="form" isFixed>
      <PagedList
        query={query}
        items={people}
        header={people.length > 0 ? <Text variant="caption">{t('safety.blockedPeopleHint')}</Text> : undefined}
        renderRow={(person) => <BlockedRow person={person} onUnblock={() => unblock.run(person)} />}
        empty={<EmptyState icon="shield" title={t('safety.noBlocksTitle')} body={t('safety.noBlocksBody')} />}
      />
    </Screen>
  );
}
