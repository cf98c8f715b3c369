import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { ThemedText } from '../../components/ui/ThemedText';
import { useLive } from '../../hooks/useLive';
import { useRideWarning } from '../ride/useRideWarning';
import { describeMap } from './mapStatus';

/** Leads to Computer, where the remedy is. */
export function MapStatusChip(): ReactNode {
  const navigation = useNavigation();
  const warning = useRideWarning()?.brief;
  const status = useLive((live) => describeMap(live, warning));
  if (!status) return null;
  const ink = status.isWarning ? 'warning' : 'quiet';
  return (
    <Chip
      fill={status.isWarning ? 'warningTint' : 'card'}
      onPress={() => navigation.navigate('Panes', { screen: 'Computer' })}
    >
      <Icon name={status.icon} size={18} color={ink} />
      <ThemedText size="label" medium color={ink} style={styles.words}>
        {status.words}
      </ThemedText>
    </Chip>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
