import type { Point } from '@jiu-jitsu/domain/geo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHome } from '@/hooks/useHome';

import { Button } from '../Button';
import { frameAround, KM_ACROSS } from '../map/camera';
import { GeoMap } from '../map/GeoMap';
import { PlaceFace } from '../map/PinFaces';
import { insetMapStyles } from '../map/PlaceView';
import { pickedPoint, PointPicker } from '../map/PointPicker';
import { useMapCamera } from '../map/useMapCamera';
import { Sheet } from '../Overlay';
import { Field, type FieldProps } from './Field';

interface PointFieldProps extends FieldProps {
  value: Point | null;
  onChange(point: Point): void;
  /** Where the map opens while there is no value. The reader's city unless given. */
  near?: Point;
}

function PointSheet({ title, start, onClose }: { title: string; start: Point; onClose(point?: Point): void }) {
  const { t } = useTranslation();
  const map = useMapCamera(frameAround(start, KM_ACROSS.street * 2));
  return (
    <Sheet title={title} onClose={() => onClose()}>
      <PointPicker map={map} />
      <Button label={t('place.use')} testID="place-confirm" onPress={() => onClose(pickedPoint(map))} />
    </Sheet>
  );
}

/** A position alone, such as an academy's door. */
export function PointField({ value, onChange, near, ...field }: PointFieldProps) {
  const { t } = useTranslation();
  const { city } = useHome();
  const [isOpen, setIsOpen] = useState(false);
  const start = value ?? near ?? city.location;
  const preview = useMapCamera(frameAround(start, KM_ACROSS.street * 2));

  function close(point?: Point): void {
    setIsOpen(false);
    if (point) onChange(point);
  }

  return (
    <Field {...field}>
      {value && (
        <GeoMap
          isStill
          label={t('place.onMap')}
          map={preview}
          markers={[{ key: 'point', location: value, face: <PlaceFace /> }]}
          style={insetMapStyles.map}
        />
      )}
      <Button
        kind="outline"
        icon="map"
        label={t('place.pickOnMap')}
        testID="point-field"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PointSheet title={field.label} start={start} onClose={close} />}
    </Field>
  );
}
