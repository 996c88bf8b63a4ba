import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect, Text as SvgText } from 'react-native-svg';

import { Row, Stack } from '@/components/Layout';
import { Loaded } from '@/components/States';
import { colors, tones } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/i18n/format';

import { AXIS_LABEL, ChartFrame } from '../charts/ChartFrame';
import { Figure } from '../Figures';
import { useOwnActivity } from './useTraining';

const BARS_HEIGHT = 110;
const HEIGHT = BARS_HEIGHT + 18;
const THINNEST_BAR = 2;

/** Hours on the mat: a bar a month, which a tap reads out, beside the year's and those since the last promotion. */
export function MatHours() {
  const { t } = useTranslation();
  const format = useFormat();
  const { query, hours } = useOwnActivity();
  const [picked, setPicked] = useState(-1);
  const step = useBreakpoint().isPhone ? 28 : 56;
  if (!hours) return <Loaded query={query}>{() => null}</Loaded>;

  const { months, thisYear, sincePromotion } = hours;
  const most = Math.max(...months.map((month) => month.hours));
  const shown = months.at(picked);
  const written = (value: number) => t('matHours.value', { value: format.number(Math.round(value * 10) / 10) });
  const nameOf = (month: string) => format.date(`${month}-01`, { month: 'short', year: 'numeric' });
  const description = months.map((each) => `${nameOf(each.month)} ${written(each.hours)}`).join(', ');

  return (
    <Stack gap="xs">
      <Row gap="xs" wraps>
        {shown && <Figure tone="brand" label={nameOf(shown.month)} value={written(shown.hours)} />}
        <Figure label={t('matHours.thisYear')} value={written(thisYear)} />
        <Figure
          label={t(query.currentData?.promotedOn ? 'matHours.sincePromotion' : 'matHours.inAll')}
          value={written(sincePromotion)}
        />
      </Row>
      <ChartFrame
        testID="mat-hours"
        width={months.length * step}
        height={HEIGHT}
        description={`${t('training.charts.hours')}: ${description}`}
        onTap={(x) => setPicked(Math.min(Math.floor(x / step), months.length - 1))}
      >
        {months.map((each, at) => {
          const height = Math.max(THINNEST_BAR, (BARS_HEIGHT * each.hours) / (most || 1));
          const fill = each === shown ? tones.brand.ink : colors.fieldLine;
          return (
            <Rect
              key={each.month}
              x={at * step + 4}
              y={BARS_HEIGHT - height}
              width={step - 8}
              height={height}
              rx={3}
              fill={fill}
            />
          );
        })}
        {months.map(({ month }, at) => (
          <SvgText {...AXIS_LABEL} key={month} x={(at + 0.5) * step} y={HEIGHT - 3}>
            {format.date(`${month}-01`, { month: step < 40 ? 'narrow' : 'short' })}
          </SvgText>
        ))}
      </ChartFrame>
    </Stack>
  );
}
