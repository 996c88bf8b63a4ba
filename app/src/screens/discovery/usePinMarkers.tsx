import type { MapPin } from '@jiu-jitsu/domain/schemas/discovery';
import { useTranslation } from 'react-i18next';

import { useBeltName } from '@/components/Belt';
import { AthleteFace, ClusterFace, PlaceFace } from '@/components/map/PinFaces';
import type { MapMarker } from '@/components/map/surface';
import { useFormat } from '@/i18n/format';

/** In reading order, which is the order that a keyboard and a screen reader take. */
export function usePinMarkers(pins: readonly MapPin[], onPress: (pin: MapPin) => void): MapMarker[] {
  const { t } = useTranslation();
  const { number } = useFormat();
  const beltName = useBeltName();

  function look({ kind, name = '', belt = 'white', count, academyCount = 0 }: MapPin) {
    if (kind === 'academy') return { label: t('map.academyPin', { name }), caption: name, face: <PlaceFace /> };
    if (kind === 'athlete') {
      const label = t('map.athletePin', { name, belt: beltName(belt) });
      return { label, caption: name.split(' ')[0], face: <AthleteFace belt={belt} /> };
    }
    if (count === undefined) return { label: t('map.group'), face: <ClusterFace hasAcademy={academyCount > 0} /> };
    // Four digits are all that fit.
    const total = count > 9999 ? t('map.thousands', { value: Math.floor(count / 1000) }) : String(count);
    return {
      label: t('map.cluster', { total, athletes: number(count - academyCount), academies: number(academyCount) }),
      face: <ClusterFace words={total} hasAcademy={academyCount > 0} />,
    };
  }

  return [...pins]
    .sort((a, b) => b.location.lat - a.location.lat)
    .map((pin) => {
      const { id, location } = pin;
      const shown = look(pin);
      const key = `${id ?? `${location.lat} ${location.lng}`} ${shown.label}`;
      return { ...shown, key, location, onPress: () => onPress(pin) };
    });
}
