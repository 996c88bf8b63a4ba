import { StyleSheet, View, type ViewStyle } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';

import { AfterMeetupActions } from '../progress/AfterMeetupActions';
import type { ShownMeetup } from './meetupState';
import type { MeetupMove } from './useMeetupMoves';

const isButton = ({ rank }: MeetupMove) => rank === 'main' || rank === 'second';

interface MoveButtonsProps {
  meetup: ShownMeetup;
  moves: MeetupMove[];
  style?: ViewStyle;
}

/** The moves that wait for the reader. */
export function MoveButtons({ meetup, moves, style }: MoveButtonsProps) {
  if (meetup.status === 'completed')
    return <AfterMeetupActions sourceType={meetup.kind} sourceId={meetup.id} style={style} />;
  if (!moves.some(isButton)) return null;
  return (
    <Row gap="xs" wraps style={style}>
      {moves.filter(isButton).map(({ rank, icon, ...button }) => (
        <Button key={button.label} {...button} kind={rank === 'main' ? 'filled' : 'outline'} style={styles.button} />
      ))}
    </Row>
  );
}

/** The other moves. `onChosen` runs first, so that a sheet that holds them can close. */
export function MoveList({ moves, onChosen }: { moves: MeetupMove[]; onChosen?(): void }) {
  return (
    <View>
      {moves
        .filter((move) => !isButton(move))
        .map(({ rank, icon, label, onPress }) => (
          <ActionRow
            key={label}
            icon={icon}
            label={label}
            tone={rank === 'ending' ? 'danger' : undefined}
            onPress={() => {
              onChosen?.();
              onPress();
            }}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
