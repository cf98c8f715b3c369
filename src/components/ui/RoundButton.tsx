import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  look?: 'card' | 'accent' | 'bare';
}

export function RoundButton({ icon, label, look = 'card', style, ...rest }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        look === 'card' && styles.card,
        look === 'accent' && styles.accent,
        style,
      ]}
      {...rest}
    >
      <Icon name={icon} color={look === 'accent' ? 'onFill' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    width: theme.size.target,
    height: theme.size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.round,
  },
  card: { backgroundColor: theme.colors.card, borderWidth: 1, borderColor: theme.colors.rim },
  accent: { backgroundColor: theme.colors.accentFill },
}));
