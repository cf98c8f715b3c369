import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { BareView } from '../ui/bareViews';

interface Props {
  x: number;
  y: number;
  lineWidth: number;
}

/** Marks a point of the line. */
export function ChartDot({ x, y, lineWidth }: Props): ReactNode {
  const size = lineWidth + 9;
  const box = { left: x - size / 2, top: y - size / 2, width: size, height: size };
  return (
    <BareView style={{ position: 'absolute', ...box }}>
      <View style={styles.dot} />
    </BareView>
  );
}

const styles = StyleSheet.create((theme) => ({
  dot: {
    flex: 1,
    borderRadius: theme.radius.round,
    borderWidth: 2,
    borderColor: theme.colors.card,
    backgroundColor: theme.colors.accent,
  },
}));
