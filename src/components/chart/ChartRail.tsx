import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { BareView } from '../ui/bareViews';

interface Props extends ViewProps {
  x: number;
  width: number;
}

/** Keeps its child over `x` and inside the chart, without measuring it. */
export function ChartRail({ x, width, style, children, ...rest }: Props): ReactNode {
  return (
    <View style={[styles.rail, style]} {...rest}>
      <BareView style={{ flexGrow: x }} />
      {children}
      <BareView style={{ flexGrow: width - x }} />
    </View>
  );
}

const styles = StyleSheet.create({ rail: { flexDirection: 'row' } });
