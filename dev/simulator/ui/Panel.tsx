import type { ReactElement } from 'react';
import { positionOf } from '../../town/plan';
import { killApp, reinstall } from '../actions';
import type { Simulator } from '../state';
import { Choices, OnOff } from './controls';
import { RidePicker } from './RidePicker';
import { RiderStatus } from './RiderStatus';

const CASTLE = positionOf([2, 4]);

const SEARCHES = [
  'mill',
  'castle',
  '12 Weir Lane',
  'Paris',
  `${CASTLE.lat.toFixed(3)}, ${CASTLE.lon.toFixed(3)}`,
];

interface Props {
  simulator: Simulator;
  onClose?: () => void;
}

export function Panel({ simulator, onClose }: Props): ReactElement {
  return (
    <div className="panel">
      <header>
        <div>
          <h1>Velotrend simulator</h1>
          <p>The real app in a made-up town. Tap Start to set off.</p>
        </div>
        {onClose && <button onClick={onClose}>Close</button>}
      </header>
      <RiderStatus simulator={simulator} />
      <RidePicker simulator={simulator} />
      <div className="row spread">
        <Choices
          simulator={simulator}
          title="Time"
          name="rate"
          labels={{ 1: '×1', 10: '×10', 60: '×60' }}
        />
        <Choices
          simulator={simulator}
          title="GPS signal"
          name="signal"
          labels={{ good: 'Good', weak: 'Weak', none: 'None' }}
        />
      </div>
      <Choices
        simulator={simulator}
        title="Location permission"
        name="permission"
        labels={{
          ask: 'Ask',
          granted: 'Granted',
          denied: 'Denied',
          approximate: 'Approximate',
          off: 'Off',
        }}
      />
      <div className="row spread">
        <OnOff simulator={simulator} name="offline" label="Offline" />
        <OnOff simulator={simulator} name="fullDisk" label="Full disk" />
        <OnOff simulator={simulator} name="stray" label="Stray off route" />
      </div>
      <fieldset>
        <legend>Searches to try on the map</legend>
        <p>{SEARCHES.map((search) => `“${search}”`).join(', ')}</p>
      </fieldset>
      <div className="row spread">
        <button onClick={killApp}>Kill the app</button>
        <button onClick={() => reinstall(simulator, 'empty')}>Fresh install</button>
        <button onClick={() => reinstall(simulator, 'sample')}>Restore sample data</button>
      </div>
    </div>
  );
}
