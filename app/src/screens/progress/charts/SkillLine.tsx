import { SCORE_RANGE, type Skill } from '@jiu-jitsu/domain/ratings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

import { AXIS_LABEL, ChartFrame } from './ChartFrame';
import { strokeOf, useMeanWords, type Series } from './series';

const WIDTH = 320;
const HEIGHT = 110;
const PLOT = { x: 30, y: 8, width: 256, height: 80 };
const { min, max } = SCORE_RANGE;

const yOf = (score: number) => PLOT.y + (PLOT.height * (max - score)) / (max - min);

/** `months` are `YYYY-MM`, oldest first. A month without a mean leaves a gap in the line. */
export function SkillLine({ skill, months, series }: { skill: Skill; months: string[]; series: Series[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { written, spoken } = useMeanWords();
  const monthName = (month: string) => format.date(`${month}-01`, { month: 'short', year: 'numeric' });
  const xOf = (month: string) =>
    PLOT.x + PLOT.width * (months.length > 1 ? months.indexOf(month) / (months.length - 1) : 0.5);
  const lines = series.map(({ name, history }) => ({
    name,
    points: history.flatMap(({ month, means }, at) => {
      const mean = means[skill];
      return mean === null ? [] : { month, mean, isJoined: typeof history[at - 1]?.means[skill] === 'number' };
    }),
  }));
  const description = lines.map(({ name, points }) => {
    const values = points.map(({ month, mean }) => `${monthName(month)} ${written(mean)}`);
    return `${name}: ${values.join(', ') || spoken(null)}`;
  });

  const [picked, setPicked] = useState<string>();
  const pick = (x: number) => setPicked([...months].sort((a, b) => Math.abs(xOf(a) - x) - Math.abs(xOf(b) - x))[0]);
  const meanOf = ({ means, history }: Series) =>
    (picked ? history.find(({ month }) => month === picked)?.means : means)?.[skill] ?? null;

  return (
    <Stack gap="xxs" style={styles.chart}>
      <Row style={styles.title}>
        <Text variant="strong">{t(`skills.${skill}`)}</Text>
        <Text variant="strong" aria-live="polite">
          {picked && <Text variant="caption">{`${monthName(picked)} · `}</Text>}
          {series.map((each) => written(meanOf(each))).join(' / ')}
        </Text>
      </Row>
      <ChartFrame
        width={WIDTH}
        height={HEIGHT}
        description={[t(`skills.${skill}`), ...description].join('. ')}
        onTap={pick}
      >
        {picked && <Line x1={xOf(picked)} x2={xOf(picked)} y1={PLOT.y} y2={yOf(min)} stroke={colors.muted} />}
        {[min, max / 2, max].map((score) => (
          <G key={score}>
            <Line x1={PLOT.x} x2={PLOT.x + PLOT.width} y1={yOf(score)} y2={yOf(score)} stroke={colors.line} />
            <SvgText {...AXIS_LABEL} x={PLOT.x / 2} y={yOf(score) + 4}>
              {format.number(score)}
            </SvgText>
          </G>
        ))}
        {months
          .filter((_, at) => at === 0 || at === months.length - 1)
          .map((month) => (
            <SvgText {...AXIS_LABEL} key={month} x={xOf(month)} y={HEIGHT - 4}>
              {monthName(month)}
            </SvgText>
          ))}
        {lines.map(({ points }, index) => (
          <G key={index}>
            <Path
              {...strokeOf(index)}
              fill="none"
              d={points
                .map(({ month, mean, isJoined }) => `${isJoined ? 'L' : 'M'}${xOf(month)} ${yOf(mean)}`)
                .join('')}
            />
            {points.map(({ month, mean }) => (
              <Circle
                key={month}
                cx={xOf(month)}
                cy={yOf(mean)}
                r={month === picked ? 4.5 : 2.5}
                fill={strokeOf(index).stroke}
              />
            ))}
          </G>
        ))}
      </ChartFrame>
    </Stack>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, flexBasis: 280 },
  title: { justifyContent: 'space-between' },
});
