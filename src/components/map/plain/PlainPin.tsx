import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { isPoiPin, type PinKind, type ShownPin } from '../../../domain/map/pins';
import { Touchable } from '../../ui/Touchable';
import { MARKER_ART } from '../markerArt';
import { pinLabel } from '../pinLabel';
import { NAME_BOX, PinName } from '../PinName';
import { MarkerPicture } from '../MarkerPicture';

interface Props {
  pin: ShownPin;
  onPoiPress?(id: string): void;
}

/** Laid out around its parent's corner, which is the place that it marks. */
export const PlainPin = memo(function PlainPin({ pin, onPoiPress }: Props): ReactNode {
  const picture = <MarkerPicture name={pin.kind} />;
  const shared = {
    testID: `map-pin-${pin.kind}`,
    'aria-label': pinLabel(pin),
  };
  return (
    <>
      {onPoiPress && isPoiPin(pin) ? (
        <Touchable {...shared} style={styles.target(pin.kind)} onPress={() => onPoiPress(pin.id)}>
          {picture}
        </Touchable>
      ) : (
        <View {...shared} accessible role="img" style={[styles.target(pin.kind), styles.inert]}>
          {picture}
        </View>
      )}
      {pin.showsName && (
        <View style={[styles.name, styles.inert]}>
          <PinName name={pin.name} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create((theme) => ({
  target: (kind: PinKind) => ({
    position: 'absolute',
    left: -theme.size.target / 2,
    top: (MARKER_ART[kind].height - theme.size.target) / 2 - MARKER_ART[kind].top,
    width: theme.size.target,
    height: theme.size.target,
    alignItems: 'center',
    justifyContent: 'center',
  }),
  name: { position: 'absolute', left: -NAME_BOX.width / 2 },
  inert: { pointerEvents: 'none' },
}));
