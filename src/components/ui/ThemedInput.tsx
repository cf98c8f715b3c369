import type { ComponentPropsWithRef, ReactNode } from 'react';
import { TextInput } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { MAX_TEXT_SCALE } from './ThemedText';

/** An input in the app's type and colours, with no box of its own. */
export function ThemedInput({
  style,
  ...rest
}: ComponentPropsWithRef<typeof TextInput>): ReactNode {
  const { theme } = useUnistyles();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={theme.colors.quiet}
      keyboardAppearance={theme.scheme === 'night' ? 'dark' : 'light'}
      style={[styles.input, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  input: {
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: theme.colors.text,
    fontFamily: theme.fontFamily.regular,
    fontSize: theme.fontSize.body,
  },
}));
