import { useState, type ReactNode } from 'react';
import { FailureBanner } from '../../components/ui/Banner';
import { ButtonPair } from '../../components/ui/ButtonPair';
import { TextField } from '../../components/ui/TextField';
import type { LatLon } from '../../domain/geo';
import { MAX_POI_NAME_LENGTH } from '../../domain/names';
import { nextPoiName, type Poi } from '../../domain/poi';
import { useChange } from '../../hooks/useChange';
import { useServices } from '../../hooks/useServices';

export interface FormProps {
  onTyping(): void;
  onDone(): void;
}

interface Props extends FormProps {
  origin: Poi['origin'];
  /** Called on saving. Null stops it, and the caller shows why. */
  locate(): LatLon | null;
}

export function NewPoiForm({ origin, locate, onTyping, onDone }: Props): ReactNode {
  const { pois } = useServices();
  const [offered] = useState(() => nextPoiName(pois.store.getState().pois));
  const [name, setName] = useState(offered);
  const { attempt, error } = useChange();

  function add(isTarget: boolean): void {
    const at = locate();
    if (at) attempt(() => pois.add({ ...at, name, origin, isTarget }), onDone);
  }

  return (
    <>
      <TextField
        label="Name"
        value={name}
        placeholder={offered}
        maxLength={MAX_POI_NAME_LENGTH}
        selectTextOnFocus
        onChangeText={(text) => {
          setName(text);
          onTyping();
        }}
        onSubmitEditing={() => add(false)}
      />
      <FailureBanner error={error} />
      <ButtonPair
        first={{
          label: origin === 'manual' ? 'Add POI' : 'Add POI here',
          onPress: () => add(false),
        }}
        second={{ label: 'Set as target', onPress: () => add(true) }}
      />
    </>
  );
}
