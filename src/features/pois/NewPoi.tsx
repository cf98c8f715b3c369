import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Banner } from '../../components/ui/Banner';
import { TextField } from '../../components/ui/TextField';
import { ThemedText } from '../../components/ui/ThemedText';
import { formatCoordinates, MAX_PASTED_LENGTH } from '../../domain/coordinates';
import type { LatLon } from '../../domain/geo';
import { useLive } from '../../hooks/useLive';
import { useServices } from '../../hooks/useServices';
import { WAITING_FOR_GPS } from '../../lib/format';
import { NewPoiForm, type FormProps } from './NewPoiForm';
import { PoiPosition } from './PoiPosition';
import { checkTypedPosition } from './typedPosition';

export function PoiAtPress({ at, ...form }: FormProps & { at: LatLon }): ReactNode {
  return (
    <>
      <PoiPosition at={at} />
      <NewPoiForm origin="longpress" locate={() => at} {...form} />
    </>
  );
}

export function PoiAtRider(form: FormProps): ReactNode {
  // Held at the first fresh fix, so that riding on while naming the POI does not move it.
  const [held, setHeld] = useState<LatLon | null>(null);
  const position = useLive((live) => (held ? null : live.position));
  if (position && !position.isStale) setHeld(position);

  const at = held ?? position;
  if (!at) {
    return (
      <Banner
        tone="info"
        title={WAITING_FOR_GPS}
        advice="Check that location is on, or press and hold the map to add a POI there."
      />
    );
  }
  return (
    <>
      {!held && (
        <Banner
          tone="warning"
          title="No GPS signal"
          advice="The POI will be at your last known position."
        />
      )}
      <ThemedText size="label" color="quiet">
        {formatCoordinates(at)}
      </ThemedText>
      <NewPoiForm origin="here" locate={() => at} {...form} />
    </>
  );
}

export function PoiByCoordinates({ onTyping, onDone }: FormProps): ReactNode {
  const { map } = useServices();
  const [text, setText] = useState('');
  const [wasTried, setWasTried] = useState(false);
  const { at, hint, problem } = checkTypedPosition(text);

  function locate(): LatLon | null {
    setWasTried(true);
    // On a small phone the keyboard would keep the message out of sight.
    Keyboard.dismiss();
    return at;
  }

  return (
    <>
      <TextField
        label="Coordinates"
        value={text}
        placeholder="48.8584, 2.2945"
        hint={hint}
        error={wasTried ? problem : null}
        maxLength={MAX_PASTED_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        onChangeText={(typed) => {
          setText(typed);
          setWasTried(false);
          onTyping();
        }}
        onSubmitEditing={locate}
      />
      <NewPoiForm
        origin="manual"
        locate={locate}
        onTyping={onTyping}
        onDone={() => {
          if (at) map.showPlace(at);
          onDone();
        }}
      />
    </>
  );
}
