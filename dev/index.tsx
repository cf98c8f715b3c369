import '../src/theme/register';
import { registerRootComponent } from 'expo';
import { App } from '../src/app/App';
import { createServices } from '../src/app/createServices';
import { addSamples } from './samples/addSamples';
import { addExtremes } from './samples/extremes';
import { recall, remember } from './simulator/memory';
import { takeSettings } from './simulator/options';
import { createSimulator, showInAddress } from './simulator/state';
import { showSimulator } from './simulator/ui/showSimulator';
import { runWorld } from './simulator/world';
import { createSimulatedPorts } from './standIns/ports';
import { SimulatedSafeArea } from './standIns/SimulatedSafeArea';
import { claimStorage, eraseStorage } from './standIns/storage';
import { createTownSurface } from './standIns/townSurface';

async function start(): Promise<void> {
  await claimStorage(() => say('Velotrend is open in another tab. Close it to carry on here.'));
  const isNewInstall = !recall('isInstalled');
  if (isNewInstall) {
    await eraseStorage();
    remember('rider', null);
    remember('clock', null);
  }

  const params = new URLSearchParams(location.search);
  const settings = takeSettings(params);
  const simulator = createSimulator(params);
  const ports = createSimulatedPorts(simulator, params.get('clock'));
  const services = createServices(ports);
  // For the browser's console, and for benchmarks to fill the database.
  Object.assign(globalThis, { services });

  const isFramed = window !== window.parent;
  const hasNotch = params.has('notch') ? params.get('notch') === '1' : isFramed;
  showInAddress(params);
  showSimulator(simulator, { hasNotch, hasHandle: !isFramed && params.get('panel') !== '0' });

  const { data } = simulator.getState();
  if (isNewInstall && data !== 'empty') await addSamples(services);
  if (isNewInstall && data === 'extreme') await addExtremes(services);
  remember('isInstalled', true);
  if (Object.keys(settings).length > 0) await services.settings.update(settings);

  const TownSurface = createTownSurface(services.map);
  registerRootComponent(() => (
    <SimulatedSafeArea hasNotch={hasNotch}>
      <App services={services} MapSurface={TownSurface} />
    </SimulatedSafeArea>
  ));
  void runWorld(simulator, ports.location.receive, services.recorder);
}

/** Speaks in the place of the app, before it has started. */
function say(message: string): void {
  document.querySelector('.starting')?.replaceChildren(message);
}

start().catch((error: Error) => {
  say(error.message);
  console.error(error);
});
