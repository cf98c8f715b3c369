import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconName } from '../../components/ui/Icon';
import { ThemedText } from '../../components/ui/ThemedText';
import type { GpsState } from '../../domain/ride/types';
import { useLive } from '../../hooks/useLive';
import { useLocationStatus } from '../../hooks/useLocationStatus';
import type { ColorName } from '../../theme/tokens';

const LOOKS: Record<
  GpsState | 'off',
  { label: string; icon: IconName; ink: ColorName; tint: ColorName }
> = {
  searching: { label: 'Searching', icon: 'radio-outline', ink: 'quiet', tint: 'field' },
  good: { label: 'GPS good', icon: 'cellular', ink: 'rising', tint: 'risingTint' },
  weak: { label: 'GPS weak', icon: 'cellular-outline', ink: 'warning', tint: 'warningTint' },
  lost: { label: 'GPS lost', icon: 'alert-circle', ink: 'falling', tint: 'fallingTint' },
  off: { label: 'No GPS', icon: 'ban-outline', ink: 'quiet', tint: 'field' },
};

export function GpsBadge(): ReactNode {
  const gps = useLive((live) => live.gps);
  const state = useLocationStatus().access === 'granted' ? gps : 'off';
  const { label, icon, ink, tint } = LOOKS[state];
  return (
    <View accessible role="group" aria-label={`GPS ${state}`} style={styles.badge(tint)}>
      <Icon name={icon} size={14} color={ink} />
      <ThemedText size="caption" medium color={ink} maxFontSizeMultiplier={1.15}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: (tint: ColorName) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors[tint],
  }),
}));
