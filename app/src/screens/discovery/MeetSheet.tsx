import type { DeckCard } from '@jiu-jitsu/domain/schemas/discovery';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ActionRow';
import { Stack } from '@/components/Layout';
import { Sheet } from '@/components/Overlay';

import { BeltVerdict } from '../meetups/BeltVerdict';

export type MeetScreen = 'InviteEditor' | 'ChallengeEditor' | 'Athlete';

interface MeetSheetProps {
  card: DeckCard;
  onChoose(screen: MeetScreen): void;
  onClose(): void;
}

export function MeetSheet({ card, onChoose, onClose }: MeetSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={card.displayName} onClose={onClose}>
      <BeltVerdict opponent={card} />
      <Stack gap="xxs">
        <ActionRow icon="send" label={t('deck.invite')} onPress={() => onChoose('InviteEditor')} />
        <ActionRow icon="zap" label={t('deck.challenge')} onPress={() => onChoose('ChallengeEditor')} />
        <ActionRow icon="user" label={t('deck.profile')} onPress={() => onChoose('Athlete')} />
      </Stack>
    </Sheet>
  );
}
