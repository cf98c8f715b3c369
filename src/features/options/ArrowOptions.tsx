import type { ReactNode } from 'react';
import type { Measure } from '../../domain/ride/types';
import { useServices } from '../../hooks/useServices';
import { OptionGroup } from './OptionGroup';
import { SettingSwitch } from './SettingSwitch';
import { StepperRow } from './StepperRow';

export function ArrowOptions(): ReactNode {
  const { playBeep } = useServices();
  const sample = (measure: Measure) => (isOn: boolean) => {
    if (isOn) playBeep({ measure, direction: 'up' });
  };
  return (
    <OptionGroup title="Arrows">
      <SettingSwitch name="speedBeep" onChanged={sample('speed')} />
      <SettingSwitch name="elevBeep" onChanged={sample('elevation')} />
      <StepperRow name="thresholdWindowS" />
    </OptionGroup>
  );
}
