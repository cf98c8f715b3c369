import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { IconName } from '../../components/ui/Icon';
import { IconRow } from '../../components/ui/IconRow';
import { ThemedText } from '../../components/ui/ThemedText';
import { useIsCramped } from '../../components/ui/useIsCramped';
import { emphasise } from '../../domain/search/emphasis';
import type { Place } from '../../domain/search/place';
import { Pointer } from './Pointer';
import { useWayTo } from './useWayTo';

export interface RowLook {
  icon: IconName;
  detail: string;
}

interface Props extends RowLook {
  place: Place;
  /** Its words stand out in the name. */
  query: string;
  onPress(): void;
}

/** A POI or a result, with its live distance and direction from the rider. */
export function PlaceRow({ place, icon, detail, query, onPress }: Props): ReactNode {
  const way = useWayTo(place);
  const isCramped = useIsCramped();
  return (
    <IconRow
      aria-label={[place.name, detail, way?.spoken].filter(Boolean).join(', ')}
      icon={icon}
      title={emphasise(place.name, query).map(({ text, isMatch }, index) => (
        <ThemedText key={index} medium={isMatch}>
          {text}
        </ThemedText>
      ))}
      detail={detail}
      onPress={onPress}
      trailing={
        way && (
          <View style={isCramped ? styles.stacked : styles.inLine}>
            <Pointer bearingDeg={way.bearingDeg} size={14} color="quiet" />
            <ThemedText size="label" color="quiet" tabular>
              {way.distance}
            </ThemedText>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  stacked: { alignItems: 'center' },
  inLine: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs },
}));
