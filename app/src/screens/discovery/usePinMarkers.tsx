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

  function look({ kind, name = '', belt = 'white', count = 0, academyCount = 0 }: MapPin) {
    if (kind === 'academy') return { label: t('map.academyPin', { name }), face: <PlaceFace /> };
    if (kind === 'athlete') {
      return {
        label: t('map.athletePin', { name, belt: beltName(belt) }),
        face: <AthleteFace name={name} belt={belt} />,
      };
    }
    return {
      label: t('map.cluster', { athletes: number(count - academyCount), academies: number(academyCount) }),
      face: <ClusterFace count={count} hasAcademy={academyCount > 0} />,
    };
  }

  return [...pins]
    .sort((a, b) => b.location.lat - a.location.lat)
    .map((pin) => {
      const { label, face } = look(pin);
      const { id, location } = pin;
      return {
        key: `${id ?? `${location.lat} ${location.lng}`} ${label}`,
        location,
        label,
        face,
        onPress: () => onPress(pin),
      };
    });
}
