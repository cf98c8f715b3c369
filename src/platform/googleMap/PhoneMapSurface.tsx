import { useIsFocused } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform } from 'react-native';
import { PlainSurface } from '../../components/map/PlainSurface';
import type { SurfaceProps } from '../../components/map/surface';
import { GoogleSurface } from './GoogleSurface';

/** Google's view draws no line until it is ready, which on iOS can wait for a connection. */
const PATIENCE_MS = 4000;

/** Google's map where it works, and the plain one where it does not. */
export function PhoneMapSurface(props: SurfaceProps): ReactNode {
  const isFocused = useIsFocused();
  const plain = <PlainSurface {...props} />;
  // Without a key, Android crashes as soon as the view is mounted.
  if (!Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS]) return plain;
  // Android detaches a covered screen, and would rebuild its map with each line's first points.
  if (Platform.OS === 'android' && !isFocused) return null;
  return (
    <ErrorBoundary fallback={plain}>
      <GoogleOnceReady {...props} />
    </ErrorBoundary>
  );
}

/** A late view stays mounted beneath the plain one, and takes over when it is ready after all. */
function GoogleOnceReady(props: SurfaceProps): ReactNode {
  const [state, setState] = useState<'loading' | 'late' | 'ready'>('loading');
  useEffect(() => {
    if (state !== 'loading') return undefined;
    const timer = setTimeout(() => setState('late'), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [state]);
  return (
    <>
      <GoogleSurface {...props} isReady={state === 'ready'} onReady={() => setState('ready')} />
      {state === 'late' && <PlainSurface {...props} />}
    </>
  );
}
