import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { BareAnimated } from '../../components/ui/bareViews';
import { Icon } from '../../components/ui/Icon';
import { useGlide } from '../../components/ui/motion';
import { ThemedText } from '../../components/ui/ThemedText';
import { useServices } from '../../hooks/useServices';
import type { Notice } from '../../services/notices';

const GLANCE_MS = 2000;
const READING_MS_PER_LETTER = 50;

/** Shows notices over its children. The next touch clears one, unless it tells of a failure. */
export function NoticeLayer({ children }: PropsWithChildren): ReactNode {
  const { notices } = useServices();
  const notice = useStore(notices.store, (state) => state.notice);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return undefined;
    const words = [notice.title, notice.advice].filter(Boolean).join('. ');
    AccessibilityInfo.announceForAccessibility(words);
    const timer = setTimeout(notices.dismiss, GLANCE_MS + words.length * READING_MS_PER_LETTER);
    return () => clearTimeout(timer);
  }, [notice, notices]);

  function noteTouch(): boolean {
    if (notice?.isFailure === false) notices.dismiss();
    return false;
  }

  return (
    <View style={styles.layer} onStartShouldSetResponderCapture={noteTouch}>
      {children}
      <View role="status" style={styles.perch(insets.top)}>
        {notice && <Toast {...notice} />}
      </View>
    </View>
  );
}

function Toast({ title, advice, isFailure }: Notice): ReactNode {
  const opacity = useGlide(1, 0);
  return (
    <BareAnimated.View style={{ opacity }}>
      <View style={styles.toast(isFailure)}>
        {isFailure && <Icon name="alert-circle" size={20} color="onFill" />}
        <View style={styles.words}>
          <ThemedText medium color="onFill" numberOfLines={2}>
            {title}
          </ThemedText>
          {!!advice && (
            <ThemedText size="label" color="onFill">
              {advice}
            </ThemedText>
          )}
        </View>
      </View>
    </BareAnimated.View>
  );
}

const styles = StyleSheet.create((theme) => ({
  layer: { flex: 1 },
  perch: (insetTop: number) => ({
    position: 'absolute',
    top: insetTop + theme.space.sm,
    left: theme.space.lg,
    right: theme.space.lg,
    // Taps go through, so that a notice never stands between the rider and a control.
    pointerEvents: 'none',
  }),
  toast: (isFailure: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    minHeight: theme.size.target,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    backgroundColor: isFailure ? theme.colors.dangerFill : theme.colors.navy,
  }),
  words: { flex: 1 },
}));
