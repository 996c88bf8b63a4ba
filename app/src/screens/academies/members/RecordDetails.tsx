import { dialled } from '@jiu-jitsu/domain/academy';
import type { OwnRecord } from '@jiu-jitsu/domain/schemas/members';
import { useTranslation } from 'react-i18next';

import { ListRow, ListSection } from '@/components/ListRow';
import { useFormat } from '@/i18n/format';

import { openOutside } from '../openOutside';

/** A record's contact, guardian and dates. What it lacks is left out. */
export function RecordDetails({ record }: { record: OwnRecord }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { phone, email, guardian, birthDate, joinedOn } = record;
  const rows = [
    phone && ({ icon: 'phone', field: 'phone', text: phone, link: `tel:${dialled(phone)}` } as const),
    email &&
      ({
        icon: 'mail',
        field: 'email',
        text: email,
        link: `mailto:${encodeURIComponent(email).replace('%40', '@')}`,
      } as const),
    guardian && ({ icon: 'shield', field: 'guardian', text: guardian, link: null } as const),
    birthDate && ({ icon: 'gift', field: 'birthDate', text: format.date(birthDate), link: null } as const),
    joinedOn && ({ icon: 'log-in', field: 'joinedOn', text: format.date(joinedOn), link: null } as const),
  ].flatMap((row) => row || []);
  return (
    <ListSection>
      {rows.map(({ icon, field, text, link }) => (
        <ListRow
          key={field}
          icon={icon}
          title={text}
          detail={t(`members.fields.${field}`)}
          onPress={link ? () => openOutside(link) : undefined}
        />
      ))}
    </ListSection>
  );
}
