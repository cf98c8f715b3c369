import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  accent: { fill: 'accentFill', ink: 'onFill' },
  quiet: { fill: 'field', ink: 'text' },
  danger: { fill: 'dangerFill', ink: 'onFill' },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

export interface ActionButtonProps extends TouchableProps {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** Shows a spinner and ignores further taps. */
  isBusy?: boolean;
}

export function ActionButton({
  label,
  look = 'accent',
  icon,
  isBusy = false,
  onPress,
  style,
  ...rest
}: ActionButtonProps): ReactNode {
  const { fill, ink } = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button(fill), style]}
      {...rest}
    >
      {isBusy ? <Spinner color={ink} /> : icon && <Icon name={icon} size={20} color={ink} />}
      <ThemedText medium color={ink} style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (fill: ColorName) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.sm,
    minHeight: theme.size.button,
    paddingHorizontal: theme.space.lg,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors[fill],
  }),
  label: { flexShrink: 1, textAlign: 'center' },
}));
