import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { CalorieBar } from '../../domain/calories/summary';
import { clamp } from '../../domain/numbers';
import type { BarLayout } from './barLayout';
import type { BarReading } from './historyReading';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  bars: readonly CalorieBar[];
  layout: BarLayout;
  chosen: BarReading;
  onChoose(startEpochMs: number): void;
}

/**
 * A month's bars are too thin for a finger, and a zero bar too low. So the whole chart is one
 * control: a tap chooses the bar in its column, and a screen reader steps through them.
 */
export function BarPicker({ bars, layout, chosen, onChoose }: Props): ReactNode {
  function choose(index: number): void {
    const bar = bars[clamp(Math.floor(index), 0, bars.length - 1)];
    if (bar) onChoose(bar.startEpochMs);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Calorie chart"
      aria-valuemin={1}
      aria-valuemax={bars.length}
      aria-valuenow={chosen.index + 1}
      aria-valuetext={`${chosen.name}, ${chosen.energy.spoken}`}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        choose(chosen.index + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        choose((nativeEvent.locationX - layout.plot.left) / layout.pitch)
      }
      style={StyleSheet.absoluteFill}
    />
  );
}
