import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { ThemedText } from '../../components/ui/ThemedText';
import { useStoreInView } from '../../hooks/useInView';
import { useServices } from '../../hooks/useServices';
import { useRouteSummary } from './useRouteSummary';

/** The distance left, or the off-route notice. It opens the route's details, where Unfollow is. */
export function RouteChip(): ReactNode {
  const navigation = useNavigation();
  const trackId = useStoreInView(useServices().route.followed, ({ route }) => route?.trackId);
  const summary = useRouteSummary();
  if (!trackId || !summary) return null;
  const { lead, rest, spoken, isOffRoute } = summary;
  return (
    <Chip
      aria-label={spoken}
      fill={isOffRoute ? 'dangerFill' : 'card'}
      onPress={() => navigation.navigate('TrackDetail', { trackId })}
    >
      <Icon
        name={isOffRoute ? 'warning' : 'trail-sign'}
        size={18}
        color={isOffRoute ? 'onFill' : 'route'}
      />
      <ThemedText medium color={isOffRoute ? 'onFill' : 'text'} style={styles.lead}>
        {lead}
      </ThemedText>
      <ThemedText
        size="label"
        color={isOffRoute ? 'onFill' : 'quiet'}
        numberOfLines={1}
        style={styles.rest}
      >
        {rest}
      </ThemedText>
    </Chip>
  );
}

const styles = StyleSheet.create({
  lead: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  rest: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
