import { frameOf, type Frame } from '@jiu-jitsu/domain/mapFrame';
import { unpackOutline, type Outline } from '@jiu-jitsu/domain/outlines';
import type { Backdrop } from '@jiu-jitsu/domain/schemas/discovery';
import { Fragment, useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, RadialGradient, Rect, Stop, Text } from 'react-native-svg';

import { colors, fonts } from '@/constants/theme';
import { roughWorld } from '@/generated/roughWorld';

import { frameSeen, overlap, type Camera, type Size } from './camera';
import { builtUpDiscs, gridPath, landPaths, placeNames, type DrawnMarker } from './drawing';
import { mapColors } from './palette';

interface MapDrawingProps {
  camera: Camera;
  size: Size;
  /** The server's detail for some box, drawn over the rough world that the app carries. */
  backdrop: Backdrop | undefined;
  /** Where markers stand, for names to keep clear of. */
  markers: DrawnMarker[];
}

const ROUGH_LAND = roughWorld.land.map(unpackOutline);
const NAME_STYLES = {
  city: { fontFamily: fonts.heading, fontSize: 13, fill: mapColors.name },
  caption: { fontFamily: fonts.strong, fontSize: 11, fill: colors.text },
  town: { fontFamily: fonts.body, fontSize: 11, fill: mapColors.name },
};

export function MapDrawing({ camera, size, backdrop, markers }: MapDrawingProps) {
  const detail = useMemo(() => backdrop?.land.map(unpackOutline) ?? [], [backdrop]);
  const seen = frameSeen(camera, size);
  const detailed = backdrop && overlap(seen, frameOf(backdrop.box));
  const isAllDetailed = detailed && Object.entries(seen).every(([side, at]) => detailed[side as keyof Frame] === at);
  const known = detailed ? backdrop.towns : [];
  const towns = isAllDetailed
    ? known
    : [...roughWorld.towns.filter(({ name }) => known.every((town) => town.name !== name)), ...known];

  const id = useId().replace(/\W/g, '');

  function layer(name: string, outlines: Outline[], frame: Frame) {
    const { fill, edge } = landPaths(outlines, frame, camera, size);
    return (
      <>
        <Rect
          x={(frame.left - seen.left) * camera.worldSize}
          y={(frame.top - seen.top) * camera.worldSize}
          width={(frame.right - frame.left) * camera.worldSize}
          height={(frame.bottom - frame.top) * camera.worldSize}
          fill={mapColors.sea}
        />
        <Path d={fill} fill={mapColors.land} />
        <Defs>
          <ClipPath id={id + name}>
            <Path d={fill} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${id}${name})`}>
          {builtUpDiscs(towns, camera, size).map(({ x, y, radius }, at) => (
            <Circle key={at} cx={x} cy={y} r={radius} fill={`url(#${id}town)`} />
          ))}
        </G>
        <Path d={edge} fill="none" stroke={mapColors.coast} strokeWidth={0.8} strokeLinejoin="round" />
      </>
    );
  }

  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width={size.width} height={size.height}>
        <Defs>
          <RadialGradient id={`${id}town`}>
            <Stop offset={0.2} stopColor={mapColors.town} />
            <Stop offset={1} stopColor={mapColors.town} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {!isAllDetailed && layer('rough', ROUGH_LAND, seen)}
        {detailed && layer('detail', detail, detailed)}
        <Path d={gridPath(camera, size)} stroke={mapColors.grid} />
        {placeNames(towns, markers, camera, size).map(({ text, x, y, rank }, at) => {
          const props = { x, y: y + 4, textAnchor: 'middle', ...NAME_STYLES[rank] } as const;
          return (
            <Fragment key={at}>
              <Text {...props} stroke={mapColors.land} strokeWidth={3} strokeLinejoin="round">
                {text}
              </Text>
              <Text {...props}>{text}</Text>
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
