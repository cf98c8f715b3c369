import { memo, useState, type ReactNode } from 'react';
import { Card } from '../../components/ui/Card';
import { scaledPt } from '../../components/ui/figureSize';
import { Loaded } from '../../components/ui/Loaded';
import { Segments } from '../../components/ui/Segments';
import { STAT_SCALE, StatGrid } from '../../components/ui/StatGrid';
import type { Period, Span } from '../../domain/calories/periods';
import { useSetting } from '../../hooks/useSetting';
import type { CalorieHistory } from '../../services/calories/calorieService';
import { CalorieChart } from './CalorieChart';
import { historyReadingOf } from './historyReading';
import { PeriodHeader } from './PeriodHeader';
import { useCalorieHistory } from './useCalorieHistory';

const SPANS: readonly { value: Span; label: string }[] = [
  { value: 'hours', label: '24 hours' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

const GROW = { flexGrow: 1 };

export function CalorieOverview(): ReactNode {
  const [period, setPeriod] = useState<Period>({ span: 'hours', stepsBack: 0 });
  const query = useCalorieHistory(period);
  return (
    <>
      <Segments
        label="Period"
        choices={SPANS}
        value={period.span}
        onChange={(span) => setPeriod({ span, stepsBack: 0 })}
      />
      <Loaded query={query}>
        {(history) => <HistoryCards history={history} onPeriod={setPeriod} />}
      </Loaded>
    </>
  );
}

interface CardsProps {
  history: CalorieHistory;
  onPeriod(period: Period): void;
}

const HistoryCards = memo(function HistoryCards({ history, onPeriod }: CardsProps): ReactNode {
  const reading = historyReadingOf(history);
  const statPt = scaledPt(useSetting('mainFontPt'), STAT_SCALE);
  return (
    <>
      <Card style={GROW}>
        <PeriodHeader period={history} reading={reading} onPeriod={onPeriod} />
        <CalorieChart history={history} emptyAdvice={reading.emptyAdvice} />
      </Card>
      <Card>
        <StatGrid stats={reading.stats} pt={statPt} maxColumns={3} />
      </Card>
    </>
  );
});
