import { frameOf } from '@jiu-jitsu/domain/mapFrame';
import type { PlaceMatch } from '@jiu-jitsu/domain/schemas/discovery';
import { useTranslation } from 'react-i18next';

import { placeMatchesRead } from '@/api/discovery';
import { useRead } from '@/hooks/useRead';

import { ActionRow } from '../ActionRow';
import { Stack } from '../Layout';
import { ErrorState, LoadingRows } from '../States';
import { Text } from '../Text';
import { frameAround, KM_ACROSS } from './camera';

interface PlaceRowsProps {
  places: readonly PlaceMatch[];
  onPick(place: PlaceMatch): void;
}

export const frameOfPlace = ({ kind, location, bounds }: PlaceMatch) =>
  bounds ? frameOf(bounds) : frameAround(location, KM_ACROSS[kind === 'academy' ? 'street' : kind]);

export function PlaceRows({ places, onPick }: PlaceRowsProps) {
  return (
    <Stack gap="xxs">
      {places.map((place) => (
        <ActionRow
          key={`${place.kind} ${place.id}`}
          icon={place.kind === 'academy' ? 'home' : 'map-pin'}
          tone={place.kind === 'academy' ? 'success' : undefined}
          label={place.name}
          detail={place.regionLabel === place.name ? undefined : place.regionLabel}
          testID="place-option"
          onPress={() => onPick(place)}
        />
      ))}
    </Stack>
  );
}

/** The academies and regions that match `text`. */
export function PlaceMatches({ text, onPick }: { text: string; onPick(place: PlaceMatch): void }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useRead(placeMatchesRead, text);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!data) return <LoadingRows count={2} />;
  if (data.items.length === 0) return <Text variant="caption">{t('place.noMatch')}</Text>;
  return <PlaceRows places={data.items} onPick={onPick} />;
}
