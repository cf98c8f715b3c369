import { useMemo, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { BlankSlate } from '../../components/ui/BlankSlate';
import { ButtonPair } from '../../components/ui/ButtonPair';
import { Hairline } from '../../components/ui/Divided';
import { TextField } from '../../components/ui/TextField';
import { ThemedText } from '../../components/ui/ThemedText';
import { MAX_POI_NAME_LENGTH } from '../../domain/names';
import { countOf } from '../../lib/format';
import { PlaceRow } from '../places/PlaceRow';
import type { PoiStep } from './poiStep';
import { lookOfPoi } from './poiWording';
import { usePoiFinder } from './usePoiFinder';
import { usePois } from './usePois';

/** More than this no longer fit on a screen, and get a field to find one by name. */
const FEW_POIS = 8;

export function PoiList({ onStep }: { onStep(step: PoiStep): void }): ReactNode {
  const count = usePois().length;
  const find = usePoiFinder();
  const [query, setQuery] = useState('');
  const shown = useMemo(() => find(query, Infinity), [find, query]);
  return (
    <>
      {count > FEW_POIS && (
        <TextField
          label="Find by name"
          placeholder={`${countOf(count, 'POI')}, nearest first`}
          value={query}
          maxLength={MAX_POI_NAME_LENGTH}
          autoCorrect={false}
          onChangeText={setQuery}
        />
      )}
      <FlatList
        data={shown}
        keyboardShouldPersistTaps="handled"
        // Every mounted row follows the rider, so few are kept.
        windowSize={5}
        ItemSeparatorComponent={Hairline}
        ListEmptyComponent={count === 0 ? NoPois : NoMatch}
        renderItem={({ item: poi }) => (
          <PlaceRow
            place={poi}
            query={query}
            {...lookOfPoi(poi)}
            onPress={() => onStep({ kind: 'poi', id: poi.id, isFromList: true })}
          />
        )}
      />
      {query === '' && (
        <ButtonPair
          first={{
            label: 'Add my position',
            look: 'quiet',
            onPress: () => onStep({ kind: 'here' }),
          }}
          second={{ label: 'Type position', onPress: () => onStep({ kind: 'typed' }) }}
        />
      )}
    </>
  );
}

function NoPois(): ReactNode {
  return (
    <BlankSlate
      icon="bookmark-outline"
      title="No POIs yet"
      advice="Press and hold the map, or save a place that you searched for."
    />
  );
}

function NoMatch(): ReactNode {
  return <ThemedText color="quiet">No POI has a name like that.</ThemedText>;
}
