import { SCORE_RANGE, SKILLS } from '@jiu-jitsu/domain/ratings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Text as SvgText } from 'react-native-svg';

import { colors, fonts } from '@/constants/theme';

import { strokeOf, useMeanWords, type Series } from './series';

const WIDTH = 360;
const HEIGHT = 270;
const RADIUS = 88;
const RINGS = [2, 4, 6, 8, 10];

function pointAt(axis: number, score: number, stretch = 1) {
  const angle = (2 * Math.PI * axis) / SKILLS.length;
  const reach = (RADIUS * score) / SCORE_RANGE.max;
  return { x: WIDTH / 2 + reach * stretch * Math.sin(angle), y: HEIGHT / 2 - reach * Math.cos(angle) };
}

const outline = (points: { x: number; y: number }[]) => points.map(({ x, y }) => `${x},${y}`).join(' ');

export function Radar({ series }: { series: Series[] }) {
  const { t } = useTranslation();
  const { written, spoken } = useMeanWords();
  const description = series
    .map(
      ({ name, means }) =>
        `${name}: ${SKILLS.map((skill) => `${t(`skills.${skill}`)} ${spoken(means[skill])}`).join(', ')}`,
    )
    .join('. ');

  return (
    <View accessible role="img" aria-label={description} testID="radar" style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {RINGS.map((ring) => (
          <Polygon
            key={ring}
            points={outline(SKILLS.map((_, axis) => pointAt(axis, ring)))}
            fill="none"
            stroke={colors.line}
          />
        ))}
        {SKILLS.map((skill, axis) => {
          const end = pointAt(axis, SCORE_RANGE.max);
          // A long label on a diagonal reaches back towards the rings.
          const { x, y } = pointAt(axis, axis % 2 ? 14 : 12.8, 1.18);
          return (
            <G key={skill}>
              <Line x1={WIDTH / 2} y1={HEIGHT / 2} x2={end.x} y2={end.y} stroke={colors.line} />
              <SvgText x={x} y={y - 3} textAnchor="middle" fontSize={13} fontFamily={fonts.body} fill={colors.muted}>
                {t(`skills.${skill}`)}
              </SvgText>
              <SvgText x={x} y={y + 13} textAnchor="middle" fontSize={14} fontFamily={fonts.strong} fill={colors.text}>
                {series.map(({ means }) => written(means[skill])).join(' / ')}
              </SvgText>
            </G>
          );
        })}
        {series.map(({ means }, index) => {
          const points = SKILLS.flatMap((skill, axis) => (means[skill] === null ? [] : pointAt(axis, means[skill])));
          const line = strokeOf(index);
          return points.length === 0 ? null : (
            <G key={index}>
              <Polygon points={outline(points)} {...line} fill={line.stroke} fillOpacity={0.16} />
              {points.map(({ x, y }, at) => (
                <Circle key={at} cx={x} cy={y} r={3} fill={line.stroke} />
              ))}
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 440, aspectRatio: WIDTH / HEIGHT, alignSelf: 'center' },
});
