import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { ThemedText } from '../../components/ui/ThemedText';
import { useIsCramped } from '../../components/ui/useIsCramped';
import { useLive } from '../../hooks/useLive';
import { useRideWarning } from '../ride/useRideWarning';
import { describeMap } from './mapStatus';

/**
 * Leads to Computer, where the remedy is. On a small phone it takes the place of its children,
 * since a second chip would cover the rider.
 */
export function MapStatusChip({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  const warning = useRideWarning()?.brief;
  const status = useLive((live) => describeMap(live, warning));
  const isCramped = useIsCramped();
  if (!status) return children;
  const ink = status.isWarning ? 'warning' : 'quiet';
  return (
    <>
      <Chip
        fill={status.isWarning ? 'warningTint' : 'card'}
        onPress={() => navigation.navigate('Panes', { screen: 'Computer' })}
      >
        <Icon name={status.icon} size={18} color={ink} />
        <ThemedText size="label" medium color={ink} style={styles.words}>
          {status.words}
        </ThemedText>
      </Chip>
      {!isCramped && children}
    </>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
