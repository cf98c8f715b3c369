import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ChartText } from '../../components/chart/ChartText';
import { BlankSlate } from '../../components/ui/BlankSlate';
import { Card } from '../../components/ui/Card';
import type { Arrow, RidePhase } from '../../domain/ride/types';
import { useSetting } from '../../hooks/useSetting';
import { WAITING_FOR_GPS } from '../../lib/format';
import { TrendArrow } from '../arrows/TrendArrow';

const WORDS: Record<RidePhase, { title: string; advice: string }> = {
  idle: {
    title: 'No ride to chart yet',
    advice: 'Start a ride, and your speed and elevation are drawn here as you go.',
  },
  recording: {
    title: WAITING_FOR_GPS,
    advice: 'The charts begin as soon as your position is known.',
  },
  paused: { title: 'The ride is paused', advice: 'The charts carry on when you resume.' },
};

const KEY: [Arrow, string][] = [
  ['up', 'Faster or higher than the line'],
  ['flat', 'Close to it'],
  ['down', 'Slower or lower'],
];

interface Props {
  phase: RidePhase;
  pt: number;
}

/** With nothing to draw, there is room to explain the arrows. */
export function NoTrends({ phase, pt }: Props): ReactNode {
  const navigation = useNavigation();
  const windowS = useSetting('thresholdWindowS');
  const goToComputer = {
    label: 'Go to Computer',
    onPress: () => navigation.navigate('Panes', { screen: 'Computer' }),
  };
  return (
    <>
      <BlankSlate
        icon="analytics-outline"
        {...WORDS[phase]}
        action={phase === 'recording' ? undefined : goToComputer}
      />
      <Card style={styles.key}>
        <ChartText pt={pt} color="text" medium>
          A dashed line shows your average over the last {windowS}&nbsp;s, and decides the arrow.
        </ChartText>
        {KEY.map(([arrow, meaning]) => (
          <View
            key={arrow}
            accessible
            role="group"
            aria-label={`Arrow ${arrow}: ${meaning}`}
            style={styles.row}
          >
            <TrendArrow shape={arrow} size={2.25 * pt} />
            <ChartText pt={pt} style={styles.meaning}>
              {meaning}
            </ChartText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  key: { gap: theme.space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
  meaning: { flex: 1 },
}));
