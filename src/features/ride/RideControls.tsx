import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useIsCramped } from '../../components/ui/useIsCramped';
import type { RidePhase } from '../../domain/ride/types';
import { useLive } from '../../hooks/useLive';
import { useLocationStatus } from '../../hooks/useLocationStatus';
import { useServices } from '../../hooks/useServices';
import { useSteady } from '../../hooks/useSteady';
import { RideButton } from './RideButton';
import { RideStatusLines } from './RideStatusLines';
import { SaveRideSheet } from './SaveRideSheet';

/** Pause takes the place of Start, and "Save ride" that of Stop: a double tap would hit them. */
const DOUBLE_TAP_MS = 500;

const MAIN_CONTROL = {
  idle: { label: 'Start', icon: 'play', command: 'start' },
  recording: { label: 'Pause', icon: 'pause', command: 'pause' },
  paused: { label: 'Resume', icon: 'play', command: 'resume' },
} as const;

export function RideControls(): ReactNode {
  const { recorder } = useServices();
  const phase = useLive((live) => live.phase);
  const { access } = useLocationStatus();
  const isCramped = useIsCramped();
  const isResting = useSteady(phase, DOUBLE_TAP_MS) !== phase;
  const [phaseAtStop, setPhaseAtStop] = useState<RidePhase | null>(null);
  const isStopping = phaseAtStop !== null;
  const isSheetSettled = useSteady(isStopping, isStopping ? DOUBLE_TAP_MS : 0);
  const { label, icon, command } = MAIN_CONTROL[phase];
  const closeSheet = (): void => setPhaseAtStop(null);

  function keepRiding(): void {
    // A save that failed has paused the ride.
    if (phase !== phaseAtStop) void recorder.resume();
    closeSheet();
  }

  return (
    <View style={styles.card(isCramped)}>
      <RideStatusLines isCramped={isCramped} />
      {phase !== 'idle' && (
        <RideButton label="Stop" icon="stop" onPress={() => setPhaseAtStop(phase)} />
      )}
      <RideButton
        isMain
        label={label}
        icon={icon}
        disabled={phase === 'idle' && access !== 'granted'}
        isResting={isResting}
        onPress={recorder[command]}
      />
      {isStopping && (
        <SaveRideSheet
          title="Finish this ride?"
          carryOn={{ label: 'Keep riding', onPress: keepRiding }}
          isResting={!isSheetSettled}
          suggests="saving"
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: (isCramped: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    marginHorizontal: theme.space.lg,
    marginBottom: theme.space.sm,
    paddingVertical: isCramped ? theme.space.sm : theme.space.md,
    paddingRight: isCramped ? theme.space.sm : theme.space.md,
    paddingLeft: isCramped ? theme.space.md : theme.space.lg,
    borderRadius: theme.radius.hero,
    backgroundColor: theme.colors.navy,
  }),
}));
