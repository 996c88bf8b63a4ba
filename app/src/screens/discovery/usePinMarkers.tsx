import type { MapPin } from '@jiu-jitsu/domain/schemas/discovery';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AthleteFace, ClusterFace, PlaceFace } from '@/components/map/PinFaces';
import type { MapMarker } from '@/components/map/surface';
import { useFormat, type Format } from '@/i18n/format';

import { isOfAcademies } from './pins';

function lookOf(pin: MapPin, t: TFunction, { number }: Format) {
  const { kind, name = '', belt = 'white', count, academyCount = 0 } = pin;
  if (kind === 'academy') return { label: t('map.academyPin', { name }), caption: name, face: <PlaceFace /> };
  if (kind === 'athlete') {
    const label = t('map.athletePin', { name, belt: t(`belts.${belt}`) });
    return { label, caption: name.split(' ')[0], face: <AthleteFace belt={belt} /> };
  }
  if (count === undefined) return { label: t('map.group'), face: <ClusterFace hasAcademy={academyCount > 0} /> };
  // Four digits are all that fit.
  const total = count > 9999 ? t('map.thousands', { value: Math.floor(count / 1000) }) : String(count);
  return {
    label: t('map.cluster', { total, athletes: number(count - academyCount), academies: number(academyCount) }),
    face: isOfAcademies(pin) ? (
      <PlaceFace words={total} />
    ) : (
      <ClusterFace words={total} hasAcademy={academyCount > 0} />
    ),
  };
}

/** In reading order, which is the order that a keyboard and a screen reader take. */
export function usePinMarkers(pins: readonly MapPin[], onPress: (pin: MapPin) => void): MapMarker[] {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(
    () =>
      [...pins]
        .sort((a, b) => b.location.lat - a.location.lat)
        .map((pin) => {
          const { id, location } = pin;
          const look = lookOf(pin, t, format);
          const key = `${id ?? `${location.lat} ${location.lng}`} ${look.label}`;
          return { ...look, key, location, onPress: () => onPress(pin) };
        }),
    [pins, onPress, t, format],
  );
}
