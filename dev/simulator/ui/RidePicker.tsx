import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { askForFile } from '../../standIns/files';
import { loadRecording } from '../actions';
import type { Simulator } from '../state';
import { Radios } from './controls';

export function RidePicker({ simulator }: { simulator: Simulator }): ReactElement {
  const recordingName = useStore(simulator, (state) => state.recording?.name);
  const [problem, setProblem] = useState<string | null>(null);

  async function openRecording(): Promise<void> {
    const file = await askForFile();
    if (!file) return;
    setProblem(null);
    await loadRecording(simulator, file).catch((error: Error) => setProblem(error.message));
  }

  return (
    <fieldset>
      <legend>Ride</legend>
      <div className="rides">
        <Radios
          simulator={simulator}
          name="ride"
          labels={{
            town: titled('Town loop', 'Hills, lights, a tunnel'),
            km: titled('1 km in 4 min', 'Flat, at 15 km/h'),
            surge: titled('15 to 20 km/h', 'Faster after a minute'),
            steady: titled('30 min at 20 km/h', 'Flat, for calories'),
            ...(recordingName && { recording: titled('Recording', recordingName) }),
          }}
        />
        <button onClick={() => void openRecording()}>Open a recording (CSV)</button>
      </div>
      {problem && <p role="alert">{problem}.</p>}
    </fieldset>
  );
}

function titled(title: string, detail: string): ReactElement {
  return (
    <>
      {title} <small>{detail}</small>
    </>
  );
}
