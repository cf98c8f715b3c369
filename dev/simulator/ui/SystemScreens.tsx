import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { choose, type Simulator } from '../state';
import { Choices, Overlay } from './controls';

interface Props {
  simulator: Simulator;
}

/** Stand-ins for what a phone's system shows: the location prompt and the settings. */
export function SystemScreens({ simulator }: Props): ReactElement {
  const screen = useStore(simulator, (state) => state.systemScreen);
  return (
    <>
      {screen === 'prompt' && <LocationPrompt simulator={simulator} />}
      {screen === 'settings' && <SystemSettings simulator={simulator} />}
    </>
  );
}

/** The status bar, notch and home bar. The time turns blue while a ride holds the receiver. */
export function SystemBars({ simulator }: Props): ReactElement {
  const time = useStore(simulator, (state) => format(state.epochMs, 'HH:mm'));
  const isLocating = useStore(simulator, (state) => state.locationMode === 'ride');
  const isOffline = useStore(simulator, (state) => state.offline === '1');
  return (
    <div className="system-bars" aria-hidden>
      <time className={isLocating ? 'locating' : undefined} dateTime={time} />
      <svg width="52" height="13" fill="currentColor">
        <path
          d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 1h3v11h-3z"
          opacity={isOffline ? 0.25 : 1}
        />
        <rect
          x="26.5"
          y="0.5"
          width="22"
          height="12"
          rx="3.5"
          fill="none"
          stroke="currentColor"
          opacity="0.4"
        />
        <rect x="28.5" y="2.5" width="15" height="8" rx="2" />
        <rect x="50" y="4.5" width="1.5" height="4" rx="0.75" opacity="0.4" />
      </svg>
    </div>
  );
}

function LocationPrompt({ simulator }: Props): ReactElement {
  const refuse = (): void => choose(simulator, { permission: 'denied' });
  return (
    <Overlay className="system-screen prompt" aria-label="Location permission" onClose={refuse}>
      <h2>Let Velotrend use your location?</h2>
      <p>This is a simulated phone in a made-up town. Your real location is never read.</p>
      <footer>
        <button onClick={refuse}>{"Don't allow"}</button>
        <button onClick={() => choose(simulator, { permission: 'granted' })}>Allow</button>
      </footer>
    </Overlay>
  );
}

function SystemSettings({ simulator }: Props): ReactElement {
  const leave = (): void => simulator.setState({ systemScreen: null });
  return (
    <Overlay className="system-screen settings" aria-label="System settings" onClose={leave}>
      <button onClick={leave}>Back to Velotrend</button>
      <h2>System settings</h2>
      <Choices
        simulator={simulator}
        title="Location for Velotrend"
        name="permission"
        labels={{
          granted: 'While using the app',
          approximate: 'Approximate only',
          denied: 'Never',
          off: 'Off for the whole phone',
        }}
      />
    </Overlay>
  );
}
