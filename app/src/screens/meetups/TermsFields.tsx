import { maySetPrice, needsSharedAcademy, type Reason } from '@jiu-jitsu/domain/challengeRule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/form/DateTimeField';
import { MoneyFields } from '@/components/form/MoneyFields';
import { PlaceField } from '@/components/form/PlaceField';
import { Card } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import type { FieldBinding } from '@/hooks/useForm';
import { useMe } from '@/hooks/useMe';
import { describeProblem } from '@/i18n/describe';

import { foreignZoneCity, type Zoned } from './placeTime';
import { readStart } from './termsForm';
import type { Editor, Recipient } from './useEditor';

interface FieldReasonProps {
  editor: Pick<Editor, 'shownCodes'>;
  code: Reason['code'];
  /** Offers to remove what is at fault. */
  onRemove?(): void;
}

/** One of the rule's reasons, under the field that mends it. */
export function FieldReason({ editor, code, onRemove }: FieldReasonProps) {
  const { t } = useTranslation();
  if (!editor.shownCodes.includes(code)) return null;
  return (
    <Notice tone="danger" text={describeProblem({ code })} testID="challenge-reason">
      {onRemove && <Button kind="outline" label={t('common.remove')} onPress={onRemove} />}
    </Notice>
  );
}

interface StartFieldsProps extends Record<'date' | 'time', FieldBinding<string>> {
  zone: Zoned;
}

/** A start by the clocks of the place, whose zone is named when it is not the device's. */
export function StartFields({ date, time, zone }: StartFieldsProps) {
  const { t } = useTranslation();
  const city = foreignZoneCity(zone, readStart({ date: date.value, time: time.value }, zone) ?? new Date());
  const hint = city ? t('meetup.zoneHint', { city }) : t('meetup.localHint');
  return (
    <>
      <DateTimeField mode="date" label={t('meetup.date')} {...date} />
      <DateTimeField mode="time" label={t('meetup.time')} hint={hint} {...time} />
    </>
  );
}

interface SectionProps {
  editor: Editor;
  children?: ReactNode;
}

export function WhereAndWhen({ editor, recipient, children }: SectionProps & { recipient: Recipient }) {
  const { t } = useTranslation();
  const { field } = editor.form;
  const isAcademyOnly = needsSharedAcademy(useMe(), recipient);
  return (
    <Card title={t('meetup.whereAndWhen')}>
      <PlaceField
        label={t('meetup.place')}
        hint={isAcademyOnly ? t('place.sharedOnly') : undefined}
        isAcademyOnly={isAcademyOnly}
        {...field('place')}
      />
      <FieldReason editor={editor} code="academy_required" />
      <StartFields date={field('date')} time={field('time')} zone={editor.zone} />
      <FieldReason editor={editor} code="start_in_past" />
      {children}
    </Card>
  );
}

export function PriceSection({ editor, children }: SectionProps) {
  const { t } = useTranslation();
  const { field, values, set } = editor.form;
  const removePrice = () => set({ price: '' });
  return (
    <Card>
      {/* A price typed before the right to set one was lost stays in view, to be removed. */}
      {(maySetPrice(useMe()) || values.price !== '') && (
        <MoneyFields
          label={t('meetup.price')}
          hint={t('meetup.priceHint')}
          amount={field('price')}
          currency={field('currency')}
        />
      )}
      <FieldReason editor={editor} code="price_under_18" onRemove={removePrice} />
      <FieldReason editor={editor} code="price_needs_instructor" onRemove={removePrice} />
      {children}
      <Notice text={t('meetup.paymentNotice')} />
    </Card>
  );
}
