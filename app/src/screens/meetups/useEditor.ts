import { isPairReason, sendingReasons, type Reason } from '@jiu-jitsu/domain/challengeRule';
import type { MeetupKind } from '@jiu-jitsu/domain/meetups';
import { checkPrice, parsePrice } from '@jiu-jitsu/domain/money';
import { checkPresent, type Problems } from '@jiu-jitsu/domain/problems';
import type { AthleteSummary, PublicProfile } from '@jiu-jitsu/domain/schemas/athletes';
import type { Meetup, PlaceZone } from '@jiu-jitsu/domain/schemas/meetups';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { athleteRead } from '@/api/athletes';
import type { Write } from '@/api/defineWrite';
import { deckRead, spotRead } from '@/api/discovery';
import { placeZoneRead } from '@/api/meetups';
import { searchRead } from '@/api/search';
import { useHomeCurrency } from '@/components/form/MoneyFields';
import type { Place } from '@/components/form/PlaceField';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMe } from '@/hooks/useMe';
import { useListedItem, useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { useLanguage } from '@/i18n';
import { useFormat } from '@/i18n/format';
import { openSection } from '@/navigation/navigationRef';

import { useOverlapCheck } from '../agenda/useOverlapCheck';
import { stateOf } from './meetupState';
import { clockAt } from './placeTime';
import { checkStart, readStart, withTimeProblem, type TermsValues } from './termsForm';

/** A row of a list, until the whole profile has loaded. */
export type Recipient = (AthleteSummary & { isMinor?: boolean }) | PublicProfile;

/** The athlete's profile, or until it loads, the row or card that they were opened from. */
function useRecipient(id: string, drafted?: Recipient | null) {
  const { currentData, error, refetch } = useRead(athleteRead, id);
  const listed = [useListedItem(deckRead, id), useListedItem(searchRead, id), useListedItem(spotRead, id)].find(
    Boolean,
  );
  const recipient: Recipient | undefined = currentData ?? listed ?? drafted ?? undefined;
  return { currentData: error?.status === 404 ? undefined : recipient, error, refetch };
}

const UNKNOWN_ZONE: PlaceZone = { timeZone: '', utcOffsets: [] };

/** Offline the zone may be unknown. The typed time is then sent as it is, and the server places it. */
function usePlaceZone(place: Place | null): PlaceZone {
  const { lat = 0, lng = 0, academyId } = place ?? {};
  const { currentData } = useRead(placeZoneRead, { lat, lng, academyId: academyId ?? undefined }, { skip: !place });
  return (place && currentData) ?? UNKNOWN_ZONE;
}

type SharedFields = Omit<Meetup, 'kind'>;

interface EditorSpec<Values, Sent> {
  kind: MeetupKind;
  write: Write<Sent, Sent>;
  params: { id: string; draft?: string };
  /** The kind's own fields, and any shared ones to start with. */
  initial(draft: Sent | undefined): Values & Partial<TermsValues>;
  check(values: Values): Problems;
  build(values: Values, shared: SharedFields): Sent;
}

/** What the two editors share: the recipient, the terms, the rule's reasons and sending. */
export function useEditor<Values extends object, Sent extends Meetup>(spec: EditorSpec<Values, Sent>) {
  const { t } = useTranslation();
  const me = useMe();
  const { allowOverlaps } = useOverlapCheck();
  const language = useLanguage();
  const format = useFormat();
  const homeCurrency = useHomeCurrency();
  const { submit, isBusy, draft } = useWrite(spec.write, spec.params.draft);
  const recipientQuery = useRecipient(spec.params.id, draft?.other);
  const recipient = recipientQuery.currentData;
  const [id] = useState(nanoid);
  const form = useForm<TermsValues & Values & { prize?: string }>(() => ({
    place: draft?.place ? { ...draft.place, academyId: draft.academyId } : null,
    ...(draft ? clockAt(draft, draft.startAt) : { date: '', time: '' }),
    price: draft?.price ? format.typedNumber(draft.price) : '',
    currency: draft?.currency ?? homeCurrency,
    ...spec.initial(draft),
  }));
  const leave = useLeaveGuard(form.isDirty && recipient !== undefined);
  const { values } = form;
  const price = parsePrice(values.price, language);
  const zone = usePlaceZone(values.place);
  const startAt = readStart(values, zone);

  function reasonsAt(now: Date): Reason[] {
    if (!recipient) return [];
    // Only the server knows where the other is a member, and an empty place or time has its own problem.
    const isAtSharedAcademy = !values.place || Boolean(values.place.academyId);
    const terms = {
      price: price ?? 0,
      prize: values.prize?.trim(),
      startAt: startAt ?? new Date(NaN),
      isAtSharedAcademy,
    };
    return sendingReasons(spec.kind, me, recipient, terms, now);
  }

  const [pressedAt, setPressedAt] = useState<Date | null>(null);
  const known = reasonsAt(pressedAt ?? new Date());
  const refused = (form.failure && 'reasons' in form.failure ? form.failure.reasons : undefined) ?? [];
  const reasons = [...(refused as Reason[]), ...known];
  const pairReasons = reasons
    .filter(isPairReason)
    .filter(({ code }, at, all) => all.findIndex((reason) => reason.code === code) === at);

  async function send(): Promise<void> {
    const now = new Date();
    setPressedAt(now);
    const { place, currency } = values;
    const problems = {
      place: checkPresent(place),
      ...checkStart(values, zone),
      price: checkPrice(price),
      ...spec.check(values),
    };
    if (!form.check(problems as typeof form.problems) || reasonsAt(now).length > 0) return;
    if (!recipient || !place || !startAt || price === null) return;

    const { academyId = null, ...spot } = place;
    const terms = { place: spot, academyId, startAt: startAt.toISOString(), ...zone, price, currency };
    const meetup = spec.build(values, { id, status: 'pending', side: 'from', turn: 'to', other: recipient, ...terms });
    const span = { ...meetup, durationMin: stateOf(meetup).durationMin };
    if (!(await allowOverlaps(span, t('overlap.send')))) return;
    const outcome = await submit(meetup);
    if (outcome.state === 'refused') form.refuse(withTimeProblem(outcome.failure));
    else leave(() => openSection('Inbox', { tab: 'outgoing' }));
  }

  return {
    form,
    zone,
    recipientQuery,
    /** The reasons that disable Send, and the first of them. */
    pairReasons,
    pairReason: pairReasons[0],
    /** The codes to show beside their fields, once Send has been pressed. */
    shownCodes: pressedAt ? [...new Set(reasons.map(({ code }) => code))] : [],
    send,
    isBusy,
    leave,
  };
}

export type Editor = Omit<ReturnType<typeof useEditor<object, Meetup>>, 'leave'>;
