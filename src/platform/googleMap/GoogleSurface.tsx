import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useUnistyles } from 'react-native-unistyles';
import type { SurfaceProps } from '../../components/map/surface';
import { ZOOM } from '../../domain/map/camera';
import { createCameraLink } from './cameraLink';
import { fromLatLng, toGoogleCamera } from './convert';
import { GoogleLine, GoogleLines } from './GoogleLines';
import { GoogleMarks, GooglePins, GoogleRider } from './GoogleMarkers';
import { MAP_STYLES } from './mapStyles';

interface Props extends SurfaceProps {
  isReady: boolean;
  onReady(): void;
}

export function GoogleSurface(props: Props): ReactNode {
  const { move, rider, lineWidth, bottomInset, listener, isReady } = props;
  const { scheme } = useUnistyles().theme;
  const [firstCamera] = useState(move.camera);
  const { attach, order, onFingers, onMoveStart, onMove, onMoveEnd } = useMemo(
    () => createCameraLink(firstCamera, listener),
    [firstCamera, listener],
  );

  // On Android new padding stops the camera where it is, so the order is given again.
  useEffect(() => {
    if (isReady) order(move);
  }, [order, move, isReady, bottomInset]);

  const countFingers = ({ nativeEvent }: GestureResponderEvent): void =>
    onFingers(nativeEvent.touches.length);

  return (
    <View
      testID="google-surface"
      style={[StyleSheet.absoluteFill, { pointerEvents: listener ? 'auto' : 'none' }]}
      onTouchStart={countFingers}
      onTouchEnd={countFingers}
      onTouchCancel={() => onFingers(0)}
    >
      <MapView
        ref={attach}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        initialCamera={toGoogleCamera(firstCamera)}
        mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
        // Android reads this once, so the night comes from the style alone.
        userInterfaceStyle="light"
        customMapStyle={MAP_STYLES[scheme]}
        minZoomLevel={ZOOM.min}
        maxZoomLevel={ZOOM.max}
        rotateEnabled={false}
        pitchEnabled={false}
        showsCompass={false}
        showsIndoors={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={props.onReady}
        onRegionChangeStart={onMoveStart}
        onRegionChange={onMove}
        onRegionChangeComplete={onMoveEnd}
        onLongPress={({ nativeEvent }) => {
          // The sheet that opens may swallow the finger's lifting.
          onFingers(0);
          listener?.onLongPress(fromLatLng(nativeEvent.coordinate));
        }}
      >
        <GoogleLines kind="route" lines={props.route} lineWidth={lineWidth} />
        <GoogleLines kind="trail" lines={props.trail} lineWidth={lineWidth} />
        <GoogleLine kind="trail" line={props.tail} lineWidth={lineWidth} />
        <GoogleMarks marks={props.marks} />
        <GooglePins pins={props.pins} listener={listener} />
        {rider && <GoogleRider rider={rider} />}
      </MapView>
    </View>
  );
}
