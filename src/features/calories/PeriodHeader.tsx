import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Figure } from '../../components/ui/Figure';
import { figureWidth, scaledPt } from '../../components/ui/figureSize';
import { RoundButton } from '../../components/ui/RoundButton';
import { Overline } from '../../components/ui/ThemedText';
import { useWidth } from '../../components/ui/useSize';
import type { Period } from '../../domain/calories/periods';
import { useSetting } from '../../hooks/useSetting';
import { METRICS } from '../../theme/tokens';
import type { HistoryReading } from './historyReading';

/** As a multiple of the main font size. */
const TOTAL_SCALE = 1.3;

const BUTTONS_WIDTH = 2 * (METRICS.size.target + METRICS.space.sm);

interface Props {
  period: Period;
  reading: HistoryReading;
  onPeriod(period: Period): void;
}

export function PeriodHeader({ period: { span, stepsBack }, reading, onPeriod }: Props): ReactNode {
  const { title, total, hasPrevious, hasNext } = reading;
  const mainFontPt = useSetting('mainFontPt');
  const [measuredWidth, onLayout] = useWidth();
  const width = measuredWidth || Infinity;
  const buttonsWidth = span === 'hours' ? 0 : BUTTONS_WIDTH;
  // Sooner than shrink below the rider's font size, the total moves down past the buttons.
  const isBelow = buttonsWidth > 0 && figureWidth(total, mainFontPt) > width - buttonsWidth;
  return (
    <View onLayout={onLayout} style={styles.header}>
      <View accessible role="group" aria-label={`${title}, ${total.spoken}`}>
        <View style={styles.title(buttonsWidth, isBelow)}>
          <Overline>{title}</Overline>
        </View>
        <Figure
          value={total.value}
          unit={total.unit}
          pt={scaledPt(mainFontPt, TOTAL_SCALE)}
          maxWidth={isBelow ? width : width - buttonsWidth}
        />
      </View>
      {span !== 'hours' && (
        <View style={styles.buttons}>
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
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { minHeight: theme.size.target, marginBottom: theme.space.sm },
  title: (buttonsWidth: number, isBesideButtons: boolean) => ({
    justifyContent: 'center',
    minHeight: isBesideButtons ? theme.size.target : 0,
    marginRight: buttonsWidth,
  }),
  buttons: { position: 'absolute', top: 0, right: 0, flexDirection: 'row', gap: theme.space.sm },
}));
