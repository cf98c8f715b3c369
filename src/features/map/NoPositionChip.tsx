import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { ThemedText } from '../../components/ui/ThemedText';
import { useLive } from '../../hooks/useLive';
import { WAITING_FOR_GPS } from '../../lib/format';
import { useRideWarning } from '../ride/useRideWarning';

/** Says why the map has no dot, and leads to Computer, where the remedy is. */
export function NoPositionChip(): ReactNode {
  const navigation = useNavigation();
  const warning = useRideWarning();
  // An open ride has its warnings on every pane already.
  const isNeeded = useLive(({ position, phase }) => !position && phase === 'idle');
  if (!isNeeded) return null;
  const ink = warning ? 'warning' : 'quiet';
  return (
    <Chip
      fill={warning ? 'warningTint' : 'card'}
      onPress={() => navigation.navigate('Panes', { screen: 'Computer' })}
    >
      <Icon name={warning ? 'warning' : 'locate'} size={18} color={ink} />
      <ThemedText size="label" medium color={ink} style={styles.words}>
        {warning?.brief ?? WAITING_FOR_GPS}
      </ThemedText>
    </Chip>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
