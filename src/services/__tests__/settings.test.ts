import { createTestPhone, type TestPhone } from '../../../dev/rig/testPhone';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { createCore } from '../core';

async function afterRestart(phone: TestPhone) {
  const { settings } = createCore(phone.newProcess());
  await settings.load();
  return settings.store.getState();
}

test('settings are remembered, a cleared one included', async () => {
  const phone = await createTestPhone();
  const { settings } = createCore(phone.newProcess());
  const lastMapView = { lat: 1, lon: 2, zoom: 14 };
  await settings.update({ weightKg: 72.5, followedTrackId: 'route-1', lastMapView });
  await settings.update({ followedTrackId: null });
  expect(await afterRestart(phone)).toEqual({ ...DEFAULT_SETTINGS, weightKg: 72.5, lastMapView });
});

test('a setting that could not be written applies, is reported, and goes with the next write', async () => {
  const phone = await createTestPhone();
  const { settings, notices } = createCore(phone.newProcess());
  await settings.load();
  phone.isDiskFull = true;
  await settings.update({ mainFontPt: 60 });
  expect(settings.store.getState().mainFontPt).toBe(60);
  expect(notices.store.getState().notice?.title).toBe('The change was not saved');

  phone.isDiskFull = false;
  await settings.update({ units: 'imperial' });
  expect(await afterRestart(phone)).toMatchObject({ mainFontPt: 60, units: 'imperial' });
});
