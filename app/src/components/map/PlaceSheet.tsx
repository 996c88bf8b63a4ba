import type { Point } from '@jiu-jitsu/domain/geo';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import type { Frame } from '@jiu-jitsu/domain/mapFrame';
import { checkText } from '@jiu-jitsu/domain/problems';
import type { PlaceMatch } from '@jiu-jitsu/domain/schemas/discovery';
import { tidyLine } from '@jiu-jitsu/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { followedPlacesRead, nearestCityRead } from '@/api/discovery';
import { useForm } from '@/hooks/useForm';
import { useHome } from '@/hooks/useHome';
import { useRead } from '@/hooks/useRead';
import { useSettledText } from '@/hooks/useSettledText';

import { ActionRow } from '../ActionRow';
import { Button } from '../Button';
import { SearchField } from '../form/SearchField';
import { TextField } from '../form/TextField';
import { Row, Stack } from '../Layout';
import { Notice } from '../Notice';
import { Sheet } from '../Overlay';
import { EmptyState, Loaded } from '../States';
import { Text } from '../Text';
import { frameAround, KM_ACROSS } from './camera';
import { frameOfPlace, PlaceMatches, PlaceRows } from './PlaceMatches';
import { pickedPoint, PointPicker } from './PointPicker';
import { useMapCamera } from './useMapCamera';

export interface Place extends Point {
  label: string;
  academyId?: string | null;
}

interface PlaceSheetProps {
  title: string;
  current: Place | null;
  /** Offers only the academies where the reader is a member. */
  isAcademyOnly?: boolean;
  onPick(place: Place): void;
  onClose(): void;
}

interface PointStepProps extends Pick<PlaceSheetProps, 'onPick'> {
  opening: Frame;
  name: string;
  onBack(): void;
}

function PointStep({ opening, name, onPick, onBack }: PointStepProps) {
  const { t } = useTranslation();
  const map = useMapCamera(opening);
  const form = useForm({ label: name });
  const { left, top, right, bottom } = map.viewport.frame;
  const rested = pickedPoint({ camera: { ...map.camera, x: (left + right) / 2, y: (top + bottom) / 2 } });
  const { currentData: nearest } = useRead(nearestCityRead, rested);
  const { city } = useHome();
  const suggestion = nearest?.name ?? (map.hasMoved ? '' : city.name);

  function confirm(): void {
    const label = tidyLine(form.values.label) || suggestion;
    if (form.check({ label: checkText(label, LIMITS.shortText) })) onPick({ ...pickedPoint(map), label });
  }

  return (
    <>
      <PointPicker map={map} />
      <TextField label={t('place.name')} placeholder={suggestion} onSubmitEditing={confirm} {...form.field('label')} />
      <Row>
        <Button kind="outline" label={t('common.back')} onPress={onBack} />
        <Button label={t('place.use')} onPress={confirm} testID="place-confirm" style={styles.confirm} />
      </Row>
    </>
  );
}

export function PlaceSheet({ title, current, isAcademyOnly, onPick, onClose }: PlaceSheetProps) {
  const { t } = useTranslation();
  const { city } = useHome();
  const typing = useSettledText();
  const followed = useRead(followedPlacesRead);
  const [pointStep, setPointStep] = useState<Pick<PointStepProps, 'opening' | 'name'>>();
  const academies = followed.currentData?.items ?? [];
  const memberships = academies.filter(({ isMember }) => isMember);

  function pick(match: PlaceMatch): void {
    const { id, kind, name, location } = match;
    if (kind === 'academy') onPick({ ...location, label: name, academyId: id });
    else if (kind === 'city') onPick({ ...location, label: name });
    else setPointStep({ opening: frameOfPlace(match), name: '' });
  }

  // It opens on the city, not on the saved position: one tap must not send someone's home to a stranger.
  const pickOnMap = () =>
    setPointStep({
      opening: frameAround(current ?? city.location, current ? KM_ACROSS.street * 2 : KM_ACROSS.city / 2),
      name: current && !current.academyId ? current.label : '',
    });

  function content() {
    if (isAcademyOnly) {
      return (
        <Loaded query={followed}>
          {() => (
            <>
              <Notice text={t('place.sharedOnly')} />
              {memberships.length === 0 && (
                <EmptyState icon="home" title={t('meetup.noMembership')} body={t('meetup.noMembershipBody')} />
              )}
              <PlaceRows places={memberships} onPick={pick} />
            </>
          )}
        </Loaded>
      );
    }
    if (pointStep) return <PointStep {...pointStep} onPick={onPick} onBack={() => setPointStep(undefined)} />;
    return (
      <Stack style={styles.choices}>
        <SearchField typing={typing} label={t('place.search')} testID="place-search" />
        {typing.settled ? (
          <PlaceMatches text={typing.settled} onPick={pick} />
        ) : (
          <>
            {academies.length > 0 && <Text variant="label">{t('place.followed')}</Text>}
            <PlaceRows places={[...academies, { ...city, regionLabel: city.label }]} onPick={pick} />
          </>
        )}
        <ActionRow icon="map" tone="info" label={t('place.pickOnMap')} onPress={pickOnMap} />
      </Stack>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {content()}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Tall enough that the field does not jump as matches come and go.
  choices: { minHeight: 440 },
  confirm: { flex: 1 },
});
