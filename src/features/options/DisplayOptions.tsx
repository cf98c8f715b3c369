import type { ReactNode } from 'react';
import { useSchemeReading } from '../daylight/useSchemeReading';
import { ChoiceRow } from './ChoiceRow';
import { DisplayPreview } from './DisplayPreview';
import { OptionGroup } from './OptionGroup';
import { StepperRow } from './StepperRow';

const COLOR_MODES = [
  { value: 'auto', label: 'Auto invert' },
  { value: 'day', label: 'Day' },
  { value: 'night', label: 'Night' },
] as const;

export function DisplayOptions(): ReactNode {
  const { outlook } = useSchemeReading();
  return (
    <OptionGroup title="Display" lead={<DisplayPreview />}>
      <StepperRow name="mainFontPt" />
      <StepperRow name="trendFontPt" />
      <StepperRow name="lineWidthPx" />
      <ChoiceRow
        name="colorMode"
        icon="contrast-outline"
        title="Colour mode"
        detail={outlook}
        choices={COLOR_MODES}
      />
    </OptionGroup>
  );
}
