import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { RoundButton } from '../../components/ui/RoundButton';
import { useStoreInView } from '../../hooks/useInView';
import { useServices } from '../../hooks/useServices';
import { WAITING_FOR_GPS } from '../../lib/format';
import { CompassButton } from './CompassButton';
import { readMapButtons } from './mapButtonStates';

interface Props {
  isRow: boolean;
  /** Without it, only the way back to the rider is shown. */
  hasRoomForAll: boolean;
}

export function MapButtons({ isRow, hasRoomForAll }: Props): ReactNode {
  const { map, settings, notices } = useServices();
  const state = useStoreInView(map.view, ({ tracking }) => readMapButtons(tracking));
  const { canZoomIn, canZoomOut, isWaiting, ...recentre } = state;

  function centreOnRider(): void {
    void settings.update({ tracking: true });
    if (isWaiting) notices.tell(WAITING_FOR_GPS, 'The map will centre on you once you are found.');
  }

  return (
    <View style={styles.buttons(isRow)}>
      {hasRoomForAll && (
        <>
          <CompassButton />
          <RoundButton
            icon="add"
            label="Zoom in"
            disabled={!canZoomIn}
            onPress={() => map.steer({ kind: 'zoom', steps: 1 })}
          />
          <RoundButton
            icon="remove"
            label="Zoom out"
            disabled={!canZoomOut}
            onPress={() => map.steer({ kind: 'zoom', steps: -1 })}
          />
        </>
      )}
      <RoundButton {...recentre} onPress={centreOnRider} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  buttons: (isRow: boolean) => ({
    flexDirection: isRow ? 'row' : 'column',
    alignSelf: 'flex-end',
    gap: theme.space.sm,
  }),
}));
