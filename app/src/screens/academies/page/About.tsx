import { dialled } from '@jiu-jitsu/domain/academy';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { answerTeaching, summaryOf } from '@/api/academies';
import { AthleteRow } from '@/components/AthleteRow';
import { Button } from '@/components/Button';
import { confirm } from '@/components/ConfirmDialog';
import { ListRow, ListSection } from '@/components/ListRow';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { useFormat } from '@/i18n/format';

import { openOutside } from '../openOutside';

type VisitorDetails = Pick<Academy, 'dropIn' | 'visitorNote' | 'phone' | 'link'>;

/** What a visitor needs to know. Nothing shows while the owner has given none of it. */
export function VisitorInfo({ academy: { dropIn, visitorNote, phone, link } }: { academy: VisitorDetails }) {
  const { t } = useTranslation();
  const format = useFormat();
  const price = dropIn && (dropIn.price === 0 ? t('academy.free') : format.money(dropIn.price, dropIn.currency));
  const rows = [
    price && <ListRow key="price" icon="tag" tone="success" title={price} detail={t('academy.dropIn')} />,
    visitorNote && <ListRow key="note" icon="info" title={t('academy.visitorNote')} detail={visitorNote} />,
    phone && <ListRow key="phone" icon="phone" title={phone} onPress={() => openOutside(`tel:${dialled(phone)}`)} />,
    link && (
      <ListRow
        key="link"
        icon="globe"
        title={link.replace(/^https?:\/\/(www\.)?|\/$/g, '')}
        onPress={() => openOutside(link)}
      />
    ),
  ].filter(Boolean);
  return rows.length === 0 ? null : <ListSection title={t('academy.visiting')}>{rows}</ListSection>;
}

export function Instructors({ academy }: { academy: Academy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const { run } = useWrite(answerTeaching);

  async function stepDown(): Promise<void> {
    const question = { title: academy.name, body: t('academy.stepDownBody'), action: t('academy.stepDown') };
    if (await confirm(question)) await run({ academy: summaryOf(academy), isYes: false });
  }

  return academy.instructors.length === 0 ? null : (
    <ListSection title={t('academy.instructors')}>
      {academy.instructors.map((athlete) => (
        <AthleteRow
          key={athlete.id}
          athlete={athlete}
          onPress={() => navigation.navigate('Athlete', { id: athlete.id })}
          trailing={
            athlete.id === me.id &&
            academy.role !== 'owner' && <Button kind="text" label={t('academy.stepDown')} onPress={stepDown} />
          }
        />
      ))}
    </ListSection>
  );
}
