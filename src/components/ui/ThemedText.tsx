import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName, Theme } from '../../theme/tokens';

type TextSize = keyof Theme['fontSize'];

/** How far words follow the system's text size. Figures have the app's own setting. */
export const MAX_TEXT_SCALE = 1.4;

interface Props extends TextProps {
  size?: TextSize;
  color?: ColorName;
  medium?: boolean;
  /** Digits of one width, so that a changing number holds still. */
  tabular?: boolean;
}

export function ThemedText({
  size = 'body',
  color = 'text',
  medium = false,
  tabular = false,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[styles.text(size, color, medium), tabular && styles.tabular, style]}
      {...rest}
    />
  );
}

/** Spaced capitals over a value or a group. */
export function Overline({ color = 'quiet', style, ...rest }: Props): ReactNode {
  return (
    <ThemedText size="caption" color={color} medium style={[styles.overline, style]} {...rest} />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (size: TextSize, color: ColorName, medium: boolean) => ({
    color: theme.colors[color],
    fontFamily: medium ? theme.fontFamily.medium : theme.fontFamily.regular,
    fontSize: theme.fontSize[size],
    lineHeight: Math.round(theme.fontSize[size] * 1.3),
  }),
  tabular: { fontVariant: ['tabular-nums'] },
  overline: { textTransform: 'uppercase', letterSpacing: 1 },
}));
