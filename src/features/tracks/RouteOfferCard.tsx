import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ButtonPair } from '../../components/ui/ButtonPair';
import { Card } from '../../components/ui/Card';
import { ThemedText } from '../../components/ui/ThemedText';
import { useStoreInView } from '../../hooks/useInView';
import { useServices } from '../../hooks/useServices';
import { useTrack } from './queries';

/** A card and not a sheet: it can follow the file picker at once, which iOS would not present over. */
export function RouteOfferCard(): ReactNode {
  const { tracks } = useServices();
  const trackId = useStoreInView(tracks.routeOffer, (offer) => offer.trackId);
  const offered = useTrack(trackId).data;
  if (offered?.id !== trackId) return null;
  return (
    <Card style={styles.card}>
      <View accessible role="alert">
        <ThemedText size="heading" medium>
          Change your route?
        </ThemedText>
        <ThemedText size="label" color="quiet" numberOfLines={2}>
          The red line would become “{offered.name}”.
        </ThemedText>
      </View>
      <ButtonPair
        first={{ label: 'Keep route', look: 'quiet', onPress: tracks.declineOffer }}
        second={{
          label: 'Follow new',
          look: 'accent',
          onPress: () => void tracks.follow(offered.id),
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    gap: theme.space.md,
    marginHorizontal: theme.space.lg,
    marginBottom: theme.space.sm,
    borderColor: theme.colors.accent,
  },
}));
