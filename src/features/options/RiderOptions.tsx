import type { ReactNode } from 'react';
import { useSetting } from '../../hooks/useSetting';
import { formatWeight } from '../../lib/format';
import { SCALES } from '../../lib/units';
import { ChoiceRow } from './ChoiceRow';
import { OptionGroup } from './OptionGroup';
import { StepperRow } from './StepperRow';

const UNIT_SYSTEMS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

export function RiderOptions(): ReactNode {
  const units = useSetting('units');
  const { distance, speed, elevation } = SCALES;
  return (
    <OptionGroup title="Rider">
      <ChoiceRow
        name="units"
        icon="speedometer-outline"
        title="Units"
        detail={`${distance[units].unit}, ${speed[units].unit} and ${elevation[units].unit}`}
        choices={UNIT_SYSTEMS}
      />
      <StepperRow
        name="weightKg"
        convert={units === 'imperial' ? (weightKg) => formatWeight(weightKg, units) : undefined}
      />
    </OptionGroup>
  );
}
