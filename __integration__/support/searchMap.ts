import { act } from '@testing-library/react-native';
import { HOME } from '../../dev/rig/testRider';
import { displace } from '../../src/domain/geo';
import { land } from './mapGestures';
import { openMap } from './mapPane';

export const north = (metres: number) => displace(HOME, 0, metres);

type Opening = NonNullable<Parameters<typeof openMap>[0]> & { hasFix?: boolean };

/** The Map pane, with the rider standing at home. */
export async function openMapAtHome({ hasFix = true, ...opening }: Opening = {}) {
  const app = await openMap(opening);
  if (hasFix) await app.ride({ seconds: 3, kmh: 0 });
  await land();

  async function addPoi(name: string, northM: number, isTarget = false) {
    await act(() => app.services.pois.add({ ...north(northM), name, origin: 'manual', isTarget }));
  }

  const storedPois = () =>
    app.phone.sql.all<{ name: string; lat: number; lon: number }>(
      'SELECT * FROM pois ORDER BY rowid',
    );

  return { ...app, addPoi, storedPois };
}
