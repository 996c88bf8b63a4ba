import { useTranslation } from 'react-i18next';

import { confirm } from '@/components/ConfirmDialog';

import { usePlaceTime } from '../meetups/placeTime';
import { describePlan, endOfSpan, useAgenda, type Span } from './useAgenda';

const MOST_NAMED = 3;

/** Points out the athlete's own plans that something new would overlap. Call it once a screen, not once a row. */
export function useOverlapCheck() {
  const { t } = useTranslation();
  const { dayAndTime } = usePlaceTime();
  const { plans } = useAgenda();

  /** A line for each plan in the way, or an empty text. */
  function describeOverlaps(span: Span): string {
    const [start, end] = [new Date(span.startAt), endOfSpan(span)];
    return plans
      .filter((plan) => plan.id !== span.id && new Date(plan.startAt) < end && endOfSpan(plan) > start)
      .slice(0, MOST_NAMED)
      .map((plan) => t('overlap.line', { title: describePlan(plan, t).title, when: dayAndTime(plan, plan.startAt) }))
      .join('\n');
  }

  /** Gives true if nothing is in the way, or if the athlete goes ahead anyway. `action` names the button for that. */
  async function allowOverlaps(span: Span, action: string): Promise<boolean> {
    const body = describeOverlaps(span);
    return !body || confirm({ title: t('overlap.title'), body, action, dismiss: t('common.back'), isHarmless: true });
  }

  return { describeOverlaps, allowOverlaps };
}
