import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { CrashGuard } from '../components/CrashGuard';
import { MapSurfaceContext, type MapSurface } from '../components/map/surface';
import { MotionProvider } from '../components/ui/motion';
import { NoticeLayer } from '../features/notices/NoticeLayer';
import { ServicesContext } from '../hooks/useServices';
import { RootStack } from '../navigation/RootStack';
import type { Services } from '../services/services';
import { LaunchGate } from './LaunchGate';
import { StoredDataProvider } from './StoredDataProvider';

void preventAutoHideAsync();

interface Props {
  services: Services;
  MapSurface: MapSurface;
}

/** The entry point supplies the safe-area context, as it does everything else about the device. */
export function App(props: Props): ReactNode {
  return (
    <GestureHandlerRootView>
      <ServicesContext value={props.services}>
        <MapSurfaceContext value={props.MapSurface}>
          <StoredDataProvider>
            <MotionProvider>
              <LaunchGate>
                <CrashGuard>
                  <NoticeLayer>
                    <RootStack />
                  </NoticeLayer>
                </CrashGuard>
              </LaunchGate>
            </MotionProvider>
          </StoredDataProvider>
        </MapSurfaceContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
