import { useContext, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { TapGuardContext } from './tapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** Takes no taps for a moment, without the flicker of looking disabled. */
  isResting?: boolean;
}

/** A button with no look of its own, which dims while pressed or disabled. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  isResting,
  onPress,
  ...rest
}: TouchableProps): ReactNode {
  const tapGuard = useContext(TapGuardContext);
  return (
    <Pressable
      role={role}
      disabled={disabled || isResting}
      onPress={(event) => tapGuard?.isHeld() || onPress?.(event)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
