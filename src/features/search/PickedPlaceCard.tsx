import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ActionButton } from '../../components/ui/ActionButton';
import { FailureBanner } from '../../components/ui/Banner';
import { ButtonPair } from '../../components/ui/ButtonPair';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { RoundButton } from '../../components/ui/RoundButton';
import { ThemedText } from '../../components/ui/ThemedText';
import type { Poi } from '../../domain/poi';
import type { Place } from '../../domain/search/place';
import { useBackButton } from '../../hooks/useBackButton';
import { useChange } from '../../hooks/useChange';
import { useStoreInView } from '../../hooks/useInView';
import { useServices } from '../../hooks/useServices';
import { useWayTo } from '../places/useWayTo';
import { lookOfPoi, targetButtonOf } from '../pois/poiWording';
import { usePoi } from '../pois/usePois';
import { lookOfPlace } from './placeLooks';
import { useIsSearching } from './useSearch';

export function PickedPlaceCard(): ReactNode {
  const { place, poiId } = useStoreInView(useServices().search.picked, (picked) => picked);
  const poi = usePoi(poiId);
  const isSearching = useIsSearching();
  const subject = poi ?? place;
  return subject && !isSearching ? <Offer place={subject} poi={poi} /> : null;
}

function Offer({ place, poi }: { place: Place; poi: Poi | undefined }): ReactNode {
  const { search, pois } = useServices();
  const { attempt, error } = useChange();
  const way = useWayTo(place);
  const { detail } = poi ? lookOfPoi(poi) : lookOfPlace(place);
  useBackButton(search.clear);

  const save = (): void => attempt(() => search.savePicked({ isTarget: false }));
  // The chip takes over from here, and the map gets its room back.
  const toggleTarget = (): void =>
    attempt(
      () =>
        poi ? pois.setTarget(poi.isTarget ? null : poi.id) : search.savePicked({ isTarget: true }),
      search.clear,
    );

  return (
    <Card role="group" aria-label="Chosen place" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.words}>
          <ThemedText role="heading" medium numberOfLines={2}>
            {place.name}
          </ThemedText>
          <ThemedText size="label" color="quiet" numberOfLines={1}>
            {[way?.distance, detail].filter(Boolean).join(' · ')}
          </ThemedText>
        </View>
        <RoundButton icon="close" label="Dismiss place" look="bare" onPress={search.clear} />
      </View>
      <FailureBanner error={error} />
      {poi ? (
        <View style={styles.row}>
          <View accessible role="status" aria-live="polite" style={[styles.row, styles.half]}>
            <Icon name="checkmark-circle" size={20} color="rising" />
            <ThemedText medium color="rising">
              Saved
            </ThemedText>
          </View>
          <ActionButton {...targetButtonOf(poi)} style={styles.half} onPress={toggleTarget} />
        </View>
      ) : (
        <ButtonPair
          first={{ label: 'Save as POI', onPress: save }}
          second={{ label: 'Set as target', onPress: toggleTarget }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    gap: theme.space.sm,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.md,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -theme.space.xs,
    marginRight: -theme.space.sm,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.sm,
  },
  half: { flexGrow: 1, flexShrink: 1 },
  words: { flex: 1, paddingLeft: theme.space.xs },
}));
