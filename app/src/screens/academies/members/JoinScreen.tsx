import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { answerMembership, summaryOf } from '@/api/academies';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/types';

import { Cover } from '../page/Cover';
import { WithAcademy } from '../WithAcademy';

function Join({ academy }: { academy: Academy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { run, isBusy } = useWrite(answerMembership);
  const { id, name, membership } = academy;
  const state = {
    none: { icon: 'user-plus', title: t('academy.joinTitle', { name }), body: t('academy.joinBody') },
    offered: { icon: 'user-plus', title: t('academy.offers.membership'), body: t('academy.joinBody') },
    requested: { icon: 'clock', title: t('academy.ties.requested'), body: t('academy.requestedBody') },
    member: { icon: 'check-circle', title: t('academy.youAreMember') },
  } as const;
  const canJoin = membership === 'none' || membership === 'offered';
  return (
    <Screen title={t('academy.membership')} width="form">
      <Cover academy={academy} />
      <EmptyState {...state[membership]} tone={canJoin ? 'brand' : 'success'} />
      {canJoin && (
        <Button
          label={t(membership === 'none' ? 'academy.join' : 'academy.accept')}
          isBusy={isBusy}
          onPress={() => run({ academy: summaryOf(academy), isYes: true })}
        />
      )}
      <Button kind="text" label={t('academy.openPage')} onPress={() => navigation.navigate('Academy', { id })} />
    </Screen>
  );
}

/** Where an academy's QR code leads. */
export function JoinScreen({ route }: ScreenProps<'Join'>) {
  return (
    <WithAcademy id={route.params.id} title={useTranslation().t('academy.membership')}>
      {(academy) => <Join academy={academy} />}
    </WithAcademy>
  );
}
