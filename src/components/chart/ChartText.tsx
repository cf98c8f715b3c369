import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { ThemedText } from '../ui/ThemedText';
import { LINE_HEIGHT_EM } from './chartLayout';

interface Props extends Omit<ComponentProps<typeof ThemedText>, 'size'> {
  pt: number;
}

/** Words that follow the trend font size, and not the system's. */
export function ChartText({ pt, color = 'quiet', style, ...rest }: Props): ReactNode {
  return (
    <ThemedText
      allowFontScaling={false}
      color={color}
      tabular
      style={[styles.text(pt), style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: (pt: number) => ({ fontSize: pt, lineHeight: pt * LINE_HEIGHT_EM }),
});
