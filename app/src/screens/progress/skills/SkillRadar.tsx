import { RATINGS_FOR_A_MEAN } from '@jiu-jitsu/domain/ratings';
import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';

import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';

import { Radar } from '../charts/Radar';
import { strokeOf, type Series } from '../charts/series';

/** The radar, and under it how many ratings each athlete's shape rests on. */
export function SkillRadar({ series }: { series: Series[] }) {
  const { t } = useTranslation();
  return (
    <>
      <Radar series={series} />
      {series.map(({ name, ratingCount, raterCount }, index) => (
        <Stack key={index} gap="xxs">
          {series.length > 1 && (
            <Row gap="xs">
              <Svg width={24} height={4}>
                <Line x1={0} x2={24} y1={2} y2={2} {...strokeOf(index)} />
              </Svg>
              <Text variant="strong">{name}</Text>
            </Row>
          )}
          <Text variant="caption">
            {ratingCount < RATINGS_FOR_A_MEAN
              ? t('card360.tooFew')
              : `${t('card360.basis', { count: ratingCount })} ${t('sources.ratings', { count: raterCount })}`}
          </Text>
        </Stack>
      ))}
    </>
  );
}
