import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '../../theme/tokens';
import { ThemedInput } from './ThemedInput';
import { ThemedText } from './ThemedText';

interface Props extends Omit<ComponentProps<typeof ThemedInput>, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string | null;
}

export function TextField({ label, hint, error, ...input }: Props): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const restingEdge = isFocused ? 'accent' : 'hairline';
  return (
    <View style={styles.field}>
      <ThemedText size="label" medium aria-hidden>
        {label}
      </ThemedText>
      <ThemedInput
        aria-label={label}
        returnKeyType="done"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input(error ? 'falling' : restingEdge)}
        {...input}
      />
      {!!(error || hint) && (
        <ThemedText
          size="label"
          color={error ? 'falling' : 'quiet'}
          role={error ? 'alert' : undefined}
        >
          {error || hint}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: theme.space.sm },
  input: (edge: ColorName) => ({
    minHeight: theme.size.button,
    paddingHorizontal: theme.space.lg,
    borderRadius: theme.radius.control,
    borderWidth: 1.5,
    borderColor: theme.colors[edge],
    backgroundColor: theme.colors.field,
  }),
}));
