import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../../components/ui/Icon';
import { ThemedText } from '../../components/ui/ThemedText';
import { Touchable } from '../../components/ui/Touchable';
import { useLive } from '../../hooks/useLive';
import { useRouteSummary } from '../route/useRouteSummary';
import { useRideWarning } from './useRideWarning';

interface Props {
  /** The map has a chip for that. */
  tellsOffRoute: boolean;
  onPress(): void;
}

/** Carries a warning about an open ride to the panes that have no banner. */
export function WarningStrip({ tellsOffRoute, onPress }: Props): ReactNode {
  const offRoute = useRouteSummary()?.offRoute;
  const warning = useRideWarning()?.title ?? (tellsOffRoute && offRoute);
  const isRideOpen = useLive((live) => live.phase !== 'idle');
  if (!warning || !isRideOpen) return null;
  return (
    <Touchable aria-live="polite" onPress={onPress} style={styles.strip}>
      <Icon name="warning" size={18} color="warning" />
      <ThemedText size="label" medium color="warning" style={styles.words}>
        {warning}
      </ThemedText>
      <Icon name="chevron-forward" size={18} color="warning" />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    minHeight: theme.size.target,
    paddingHorizontal: theme.space.lg,
    backgroundColor: theme.colors.warningTint,
  },
  words: { flex: 1 },
}));
