import type { PromotionOffer } from '@jiu-jitsu/domain/schemas/belts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { acceptOffer, declineOffer, offersRead } from '@/api/belts';
import { BeltWithName } from '@/components/Belt';
import { Button } from '@/components/Button';
import { confirm } from '@/components/ConfirmDialog';
import { Card, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useRead } from '@/hooks/useRead';
import { useWithQueuedWrites, useWrite } from '@/hooks/useWrite';
import { useFormat } from '@/i18n/format';
import { overlay, withoutId } from '@/store/outbox/overlays';

const ANSWERED = [acceptOffer, declineOffer].map((write) =>
  overlay(write, (offers: PromotionOffer[], { id }) => withoutId(offers, id)),
);

/** The promotions that coaches have given the reader, each to accept or decline. */
export function PromotionOffers() {
  const { t } = useTranslation();
  const format = useFormat();
  const offers = useWithQueuedWrites(useRead(offersRead).currentData?.items, ANSWERED);
  const accepting = useWrite(acceptOffer);
  const declining = useWrite(declineOffer);

  async function decline(offer: PromotionOffer) {
    const action = t('offer.decline');
    if (await confirm({ title: action, body: t('offer.declineBody'), action })) await declining.run(offer);
  }

  return offers?.map((offer) => (
    <Card key={offer.id} title={t('offer.title')} edge="success" gap="sm" testID="promotion-offer">
      <BeltWithName belt={offer.belt} stripes={offer.stripes} isLarge />
      <Text>{[offer.coachName, offer.academyName, format.date(offer.date)].filter(Boolean).join(' · ')}</Text>
      <Text variant="caption">{t('offer.body')}</Text>
      <Row gap="xs" wraps>
        <Button label={t('offer.accept')} onPress={() => accepting.run(offer)} style={styles.accept} />
        <Button kind="text" label={t('offer.decline')} onPress={() => decline(offer)} />
      </Row>
    </Card>
  ));
}

const styles = StyleSheet.create({ accept: { flexGrow: 1 } });
