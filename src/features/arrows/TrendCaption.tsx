import { memo, type ReactNode } from 'react';
import { ThemedText } from '../../components/ui/ThemedText';
import type { Measure } from '../../domain/ride/types';
import { useLive } from '../../hooks/useLive';
import { useSetting } from '../../hooks/useSetting';
import { ARROW_LOOKS } from './TrendArrow';
import { explainTrend } from './trendReading';

interface Props {
  measure: Measure;
  size?: 'body' | 'label' | 'caption';
}

/** Why the arrow points as it does: "2.3 km/h faster than the last 60 s". */
export const TrendCaption = memo(function TrendCaption({
  measure,
  size = 'label',
}: Props): ReactNode {
  const units = useSetting('units');
  const windowS = useSetting('thresholdWindowS');
  const { lead, rest, arrow } = useLive((live) => ({
    ...explainTrend(measure, live, units, windowS),
    arrow: live[measure].arrow,
  }));
  return (
    <ThemedText size={size} color="quiet">
      <ThemedText size={size} color={ARROW_LOOKS[arrow].ink} medium>
        {lead}
      </ThemedText>
      {rest}
    </ThemedText>
  );
});
