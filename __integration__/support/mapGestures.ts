import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { LineSheet } from '../../src/components/map/plain/LineSheet';
import type { Camera } from '../../src/domain/map/camera';
import { settle, wait } from './openApp';

type Step = 'onBegin' | 'onStart' | 'onChange' | 'onEnd' | 'onFinalize';

/** Longer than any flight of the camera. */
const LANDING_MS = 1100;

/** The camera as the plain surface has drawn it. */
export function cameraOf(): Camera {
  return screen.UNSAFE_getByType(LineSheet).props.camera;
}

export function land() {
  return wait(LANDING_MS);
}

/**
 * `x` and `y` are dp from the camera's centre. The library's own helper always plays a gesture
 * to its end, and so cannot leave a finger down.
 */
async function send(
  gesture: string,
  step: Step,
  { x = 0, y = 0, ...rest }: Record<string, number> = {},
) {
  const { size, bottomInset } = screen.UNSAFE_getByType(LineSheet).props;
  const at = { x: x + size.width / 2, y: y + (size.height - bottomInset) / 2 };
  const event = { ...at, focalX: at.x, focalY: at.y, velocityX: 0, velocityY: 0, ...rest };
  await act(async () => getByGestureTestId(gesture).handlers[step]?.(event as never, true));
}

export async function dragAndHold(x: number, y: number) {
  await send('map-drag', 'onBegin');
  await send('map-drag', 'onChange', { x, y, changeX: x, changeY: y, numberOfPointers: 1 });
}

export async function letGo() {
  await send('map-drag', 'onFinalize');
  await land();
}

export async function drag(x: number, y: number) {
  await dragAndHold(x, y);
  await letGo();
}

export async function pinch(scaleChange: number, x: number, y: number) {
  await send('map-drag', 'onBegin', { x, y });
  await send('map-pinch', 'onChange', { x, y, scaleChange });
  await send('map-pinch', 'onEnd');
  await letGo();
}

export async function doubleTap(x: number, y: number) {
  await send('map-drag', 'onBegin', { x, y });
  await send('map-drag', 'onFinalize');
  await send('map-drag', 'onBegin', { x, y });
  await send('map-double-tap', 'onStart', { x, y });
  await letGo();
}

export async function longPress(x: number, y: number) {
  await send('map-drag', 'onBegin', { x, y });
  await send('map-long-press', 'onStart', { x, y });
  await send('map-drag', 'onFinalize');
  await settle();
}
