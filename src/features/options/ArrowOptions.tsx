import type { ReactNode } from 'react';
import { SwitchRow } from '../../components/ui/SwitchRow';
import type { Measure } from '../../domain/ride/types';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { OptionGroup } from './OptionGroup';
import { StepperRow } from './StepperRow';

const BEEPS = {
  speed: { name: 'speedBeep', title: 'Speed beep', icon: 'volume-high-outline' },
  elevation: { name: 'elevBeep', title: 'Elevation beep', icon: 'trending-up-outline' },
} as const;

export function ArrowOptions(): ReactNode {
  return (
    <OptionGroup title="Arrows">
      <BeepRow measure="speed" />
      <BeepRow measure="elevation" />
      <StepperRow name="thresholdWindowS" />
    </OptionGroup>
  );
}

function BeepRow({ measure }: { measure: Measure }): ReactNode {
  const { settings, playBeep } = useServices();
  const { name, ...row } = BEEPS[measure];

  function change(isOn: boolean): void {
    void settings.update({ [name]: isOn });
    if (isOn) playBeep({ measure, direction: 'up' });
  }

  return <SwitchRow {...row} isOn={useSetting(name)} onChange={change} />;
}
