import { fireEvent, screen } from '@testing-library/react-native';
import { dpFromCentre } from '../../src/domain/map/camera';
import type { Services } from '../../src/services/services';
import { cameraOf } from './mapGestures';
import { layOut, openApp, showPane, tap } from './openApp';

const STRIP_HEIGHT = 80;

/** Opens the app and goes to its Map pane, laid out as on a phone. */
export async function openMap(opening?: Parameters<typeof openApp>[0]) {
  const app = await openApp(opening);
  await showPane('Map');
  await layOut();
  layOutCards(STRIP_HEIGHT);
  return app;
}

export function layOutCards(height: number) {
  fireEvent(screen.getByTestId('map-cards'), 'layout', {
    nativeEvent: { layout: { width: 358, height } },
  });
}

export async function chooseFromMenu(name: string, role = 'button') {
  await tap('Map menu');
  await tap(name, role);
}

export function riderOffCentreDp({ services }: { services: Services }, camera = cameraOf()) {
  return dpFromCentre(camera, services.recorder.live.getState().position!);
}
