// The phone's entry point. The system also runs it with no screen, just to deliver fixes.
import './src/theme/register';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/app/App';
import { createServices } from './src/app/createServices';
import { createPhoneBeeper } from './src/platform/beeper';
import { createPhoneDevice } from './src/platform/device';
import { createPhoneFiles, databaseDirectory } from './src/platform/files';
import { PhoneMapSurface } from './src/platform/googleMap/PhoneMapSurface';
import { createPhoneLocation } from './src/platform/location/phoneLocation';
import { createNominatimSearch } from './src/platform/nominatim/nominatimSearch';
import { openSqlite } from './src/platform/sqlite';

const location = createPhoneLocation();
const device = createPhoneDevice();

const services = createServices({
  openSql: () => openSqlite(databaseDirectory()),
  location,
  connectPlaceSearch: (serverUrl) =>
    createNominatimSearch({ serverUrl, appVersion: device.appVersion }),
  files: createPhoneFiles(),
  beeper: createPhoneBeeper(),
  device,
  clock: { now: () => Date.now() },
});

location.defineRideTask();

const app = createElement(App, { services, MapSurface: PhoneMapSurface });
registerRootComponent(() => createElement(SafeAreaProvider, null, app));
