import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../components/ui/Card';
import { Figure } from '../../components/ui/Figure';
import { Loaded } from '../../components/ui/Loaded';
import { RoundButton } from '../../components/ui/RoundButton';
import { Segments } from '../../components/ui/Segments';
import { StatGrid } from '../../components/ui/StatGrid';
import { Overline } from '../../components/ui/ThemedText';
import { useWidth } from '../../components/ui/useWidth';
import type { Period, Span } from '../../domain/calories/periods';
import { SETTING_RANGES } from '../../domain/settings';
import { useSetting } from '../../hooks/useSetting';
import type { CalorieHistory } from '../../services/calories/calorieService';
import { CalorieChart } from './CalorieChart';
import { historyReadingOf } from './historyReading';
import { useCalorieHistory } from './useCalorieHistory';

const SPANS: readonly { value: Span; label: string }[] = [
  { value: 'hours', label: '24 hours' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

/** As shares of the main font size. */
const TOTAL_SCALE = 1.3;
const STAT_SCALE = 0.65;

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

function HistoryCards({ history, onPeriod }: CardsProps): ReactNode {
  const { span, stepsBack } = history;
  const { title, total, stats, emptyAdvice, hasPrevious, hasNext } = historyReadingOf(history);
  const mainFontPt = useSetting('mainFontPt');
  const statPt = Math.max(SETTING_RANGES.mainFontPt.min, Math.round(mainFontPt * STAT_SCALE));
  const [totalWidth, onTotalLayout] = useWidth();
  return (
    <>
      <Card style={styles.chartCard}>
        <View style={styles.header}>
          <View
            accessible
            role="group"
            aria-label={`${title}, ${total.spoken}`}
            onLayout={onTotalLayout}
            style={styles.total}
          >
            <Overline>{title}</Overline>
            <Figure
              value={total.value}
              unit={total.unit}
              pt={Math.round(mainFontPt * TOTAL_SCALE)}
              maxWidth={totalWidth || Infinity}
            />
          </View>
          {span !== 'hours' && (
            <>
              <RoundButton
                icon="chevron-back"
                label={`Previous ${span}`}
                disabled={!hasPrevious}
                onPress={() => onPeriod({ span, stepsBack: stepsBack + 1 })}
              />
              <RoundButton
                icon="chevron-forward"
                label={`Next ${span}`}
                disabled={!hasNext}
                onPress={() => onPeriod({ span, stepsBack: stepsBack - 1 })}
              />
            </>
          )}
        </View>
        <CalorieChart history={history} emptyAdvice={emptyAdvice} />
      </Card>
      <Card>
        <StatGrid stats={stats} pt={statPt} maxColumns={3} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  chartCard: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: theme.space.sm },
  total: { flex: 1 },
}));
