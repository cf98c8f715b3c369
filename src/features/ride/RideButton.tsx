import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconName } from '../../components/ui/Icon';
import { ThemedText } from '../../components/ui/ThemedText';
import { Touchable, type TouchableProps } from '../../components/ui/Touchable';

const SIDE_CONTROL = 64;

interface Props extends TouchableProps {
  label: string;
  icon: IconName;
  isMain?: boolean;
}

export function RideButton({ label, icon, isMain = false, ...control }: Props): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.button, isMain && styles.main]} {...control}>
      <Icon name={icon} size={isMain ? 30 : 20} color="onFill" />
      <ThemedText
        size={isMain ? 'label' : 'caption'}
        medium
        color="onFill"
        allowFontScaling={false}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    width: SIDE_CONTROL,
    height: SIDE_CONTROL,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.navyControl,
  },
  main: {
    width: theme.size.mainControl,
    height: theme.size.mainControl,
    borderWidth: 4,
    borderColor: theme.colors.accentRing,
    backgroundColor: theme.colors.accentFill,
  },
}));
