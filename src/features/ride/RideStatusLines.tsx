import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconName } from '../../components/ui/Icon';
import { ThemedText } from '../../components/ui/ThemedText';
import { useLive } from '../../hooks/useLive';
import { useLocationStatus } from '../../hooks/useLocationStatus';
import type { ColorName } from '../../theme/tokens';
import { useTargetSummary } from '../pois/useTargetSummary';
import { useRouteSummary } from '../route/useRouteSummary';
import { describeRide, type RideStatus } from './rideStatus';
import { useRideWarning } from './useRideWarning';

const MARKS: Record<RideStatus['tone'], { name: IconName; size: number; color: ColorName }> = {
  good: { name: 'ellipse', size: 10, color: 'navyGood' },
  quiet: { name: 'ellipse-outline', size: 10, color: 'navyQuiet' },
  warning: { name: 'warning', size: 14, color: 'navyWarning' },
  target: { name: 'flag', size: 14, color: 'navyQuiet' },
};

export function RideStatusLines({ isCramped }: { isCramped: boolean }): ReactNode {
  const { headline, tone, line, figures } = describeRide({
    ...useLive(({ phase, gps, startedAt }) => ({ phase, gps, startedAt })),
    hasAccess: useLocationStatus().access === 'granted',
    warning: useRideWarning()?.brief ?? null,
    offRoute: useRouteSummary()?.offRoute ?? null,
    target: useTargetSummary({ isBrief: isCramped }),
  });
  const size = isCramped ? 'caption' : 'label';
  const color = tone === 'warning' ? 'navyWarning' : 'navyQuiet';
  return (
    <View accessible style={styles.status}>
      <ThemedText
        size={isCramped ? 'heading' : 'title'}
        medium
        color="onFill"
        allowFontScaling={false}
      >
        {headline}
      </ThemedText>
      <View style={styles.line}>
        <Icon {...MARKS[tone]} />
        <ThemedText size={size} color={color} numberOfLines={figures ? 1 : 2} style={styles.words}>
          {line}
        </ThemedText>
      </View>
      {!!figures && (
        <ThemedText size={size} color="onFill">
          {figures}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  status: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs },
  words: { flexShrink: 1 },
}));
