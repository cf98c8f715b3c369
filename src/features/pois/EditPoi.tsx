import { useState, type ReactNode } from 'react';
import { Banner } from '../../components/ui/Banner';
import { TextField } from '../../components/ui/TextField';
import { ThemedText } from '../../components/ui/ThemedText';
import { MAX_POI_NAME_LENGTH, tidyName } from '../../domain/names';
import type { Poi } from '../../domain/poi';
import { useServices } from '../../hooks/useServices';
import { ButtonPair } from './ButtonPair';
import type { FormProps } from './NewPoiForm';
import { usePoiChange } from './usePoiChange';

export function RenamePoi({ poi, onTyping, onDone }: FormProps & { poi: Poi }): ReactNode {
  const { pois } = useServices();
  const [name, setName] = useState(poi.name);
  const [error, setError] = useState<string | null>(null);
  const { attempt, failure } = usePoiChange();

  function save(): void {
    if (tidyName(name, MAX_POI_NAME_LENGTH) === '') setError('Enter a name');
    else attempt(() => pois.rename(poi.id, name), onDone);
  }

  return (
    <>
      <TextField
        label="Name"
        value={name}
        error={error}
        maxLength={MAX_POI_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        onChangeText={(text) => {
          setName(text);
          setError(null);
          onTyping();
        }}
        onSubmitEditing={save}
      />
      {failure && <Banner tone="danger" {...failure} />}
      <ButtonPair
        first={{ label: 'Save name', onPress: save }}
        second={{ label: 'Cancel', onPress: onDone }}
      />
    </>
  );
}

interface DeleteProps {
  poi: Poi;
  onKept(): void;
  onDeleted(): void;
}

export function DeletePoi({ poi, onKept, onDeleted }: DeleteProps): ReactNode {
  const { pois } = useServices();
  const { attempt, failure } = usePoiChange();
  // Chained, because this step unmounts with its POI and would not hear that the change was stored.
  const remove = (): void => attempt(() => pois.remove(poi.id).then(onDeleted));
  return (
    <>
      <ThemedText color="quiet">
        {poi.isTarget && 'It is your target, which will be cleared. '}This cannot be undone.
      </ThemedText>
      {failure && <Banner tone="danger" {...failure} />}
      <ButtonPair
        first={{ label: 'Delete POI', look: 'danger', onPress: remove }}
        second={{ label: 'Keep POI', onPress: onKept }}
      />
    </>
  );
}
