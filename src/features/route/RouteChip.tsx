import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { ThemedText } from '../../components/ui/ThemedText';
import { useRouteSummary } from './useRouteSummary';

/** The distance left, or the off-route notice. It opens the route's details, where Unfollow is. */
export function RouteChip(): ReactNode {
  const navigation = useNavigation();
  const summary = useRouteSummary();
  if (!summary) return null;
  const { trackId, name, left, offRoute, spoken } = summary;
  return (
    <Chip
      aria-label={spoken}
      fill={offRoute ? 'dangerFill' : 'card'}
      onPress={() => navigation.navigate('TrackDetail', { trackId })}
    >
      {offRoute ? (
        <>
          <Icon name="warning" size={18} color="onFill" />
          <ThemedText medium color="onFill" tabular style={styles.yielding}>
            {offRoute}
          </ThemedText>
        </>
      ) : (
        <>
          <Icon name="ellipse" size={10} color="route" />
          <ThemedText size="label" color="quiet" numberOfLines={1} style={styles.yielding}>
            {name}
          </ThemedText>
          <ThemedText medium tabular style={styles.figure}>
            {left}
          </ThemedText>
        </>
      )}
    </Chip>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 0 },
  yielding: { flexShrink: 1 },
});
