import type { CSSProperties, ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Simulator } from '../state';

interface Props {
  simulator: Simulator;
}

export function RiderStatus({ simulator }: Props): ReactElement {
  const state = useStore(simulator);
  const percent = Math.round(state.rideShare * 100);
  return (
    <section className="rider">
      <dl>
        <div>
          <dt>Rider</dt>
          <dd>{state.progress}</dd>
        </div>
        <div>
          <dt>Beeps</dt>
          <dd>
            {state.beeps.length} <small>{state.beeps.at(-1)}</small>
          </dd>
        </div>
        <div>
          <dt>Vibrations</dt>
          <dd>{state.vibrations}</dd>
        </div>
      </dl>
      <div
        role="progressbar"
        aria-label="Share of the ride done"
        aria-valuenow={percent}
        style={{ '--done': `${percent}%` } as CSSProperties}
      />
    </section>
  );
}

/** The same facts for browser tests, whether or not the panel is open. */
export function TestReadout({ simulator }: Props): ReactElement {
  const state = useStore(simulator);
  return (
    <div hidden>
      <span data-testid="sim-progress">{state.progress}</span>
      <span data-testid="sim-beeps">{state.beeps.join(', ')}</span>
      <span data-testid="sim-vibrations">{state.vibrations}</span>
    </div>
  );
}
