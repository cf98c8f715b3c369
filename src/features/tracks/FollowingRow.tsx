import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../../components/ui/Icon';
import { ThemedText } from '../../components/ui/ThemedText';
import { Touchable } from '../../components/ui/Touchable';
import { useServices } from '../../hooks/useServices';

export function FollowingRow(): ReactNode {
  const navigation = useNavigation();
  const { map, route } = useServices();

  function showOnMap(): void {
    // A long route may still be loading.
    if (route.followed.getState().route) map.showWholeRide();
    navigation.navigate('Panes', { screen: 'Map' }, { pop: true });
  }

  return (
    <Touchable aria-label="Following. Show on map" onPress={showOnMap} style={styles.row}>
      <Icon name="ellipse" size={10} color="route" />
      <ThemedText medium style={styles.state}>
        Following
      </ThemedText>
      <ThemedText size="label">Show on map</ThemedText>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    minHeight: theme.size.target,
    paddingHorizontal: theme.space.lg,
    backgroundColor: theme.colors.field,
  },
  state: { flex: 1 },
}));
