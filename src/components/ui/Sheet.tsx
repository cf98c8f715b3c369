import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { BareAnimated } from './bareViews';
import { useGlide } from './motion';
import { RoundButton } from './RoundButton';
import { ThemedText } from './ThemedText';

const RISE = 120;

/** Android's dialog gets the window's focus a moment after it shows, and no keyboard before that. */
const FOCUS_DELAY_MS = 100;

const ShownContext = createContext(false);

/** A ref for the input that takes the keyboard once its sheet is showing. */
export function useSheetFocus(): RefObject<TextInput | null> {
  const input = useRef<TextInput>(null);
  const isShown = useContext(ShownContext);
  useEffect(() => {
    if (!isShown) return undefined;
    const timer = setTimeout(() => input.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isShown]);
  return input;
}

interface Props {
  title: string;
  message?: string;
  /** Called by the close button, a tap outside and Android's back button. */
  onClose(): void;
  /** Set when the content is a list that scrolls by itself. */
  hasOwnScroll?: boolean;
  /** Set while the sheet holds typed text, so that a stray tap outside cannot lose it. */
  holdsTyping?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet, open for as long as it is mounted. iOS cannot present anything over a sheet
 * that is closing: swap one sheet's content between steps, and close it after a system sheet.
 */
export function Sheet({
  title,
  message,
  onClose,
  hasOwnScroll,
  holdsTyping,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const translateY = useGlide(0, RISE);
  const [isShown, setIsShown] = useState(false);
  const body = (
    <View style={styles.body}>
      {!!message && <ThemedText color="quiet">{message}</ThemedText>}
      <ShownContext value={isShown}>{children}</ShownContext>
    </View>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.stage(insets.top)}>
        <View
          style={styles.scrim}
          onStartShouldSetResponder={() => !holdsTyping}
          onResponderRelease={onClose}
        />
        <BareAnimated.View style={{ flexShrink: 1, transform: [{ translateY }] }}>
          <View style={styles.sheet(insets.bottom)} onAccessibilityEscape={onClose}>
            <View style={styles.header}>
              <ThemedText
                role="heading"
                size="heading"
                medium
                numberOfLines={2}
                style={styles.title}
              >
                {title}
              </ThemedText>
              <RoundButton icon="close" label="Close" look="bare" onPress={onClose} />
            </View>
            {hasOwnScroll ? (
              body
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled">{body}</ScrollView>
            )}
          </View>
        </BareAnimated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: theme.colors.scrim },
  stage: (insetTop: number) => ({
    flex: 1,
    justifyContent: 'flex-end',
    paddingTop: insetTop + theme.space.xxl,
  }),
  sheet: (insetBottom: number) => ({
    flexShrink: 1,
    paddingBottom: insetBottom,
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    backgroundColor: theme.colors.card,
  }),
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: theme.space.sm,
    paddingLeft: theme.space.xl,
    paddingRight: theme.space.sm,
  },
  title: { flex: 1 },
  body: {
    flexShrink: 1,
    gap: theme.space.md,
    paddingHorizontal: theme.space.xl,
    paddingBottom: theme.space.xl,
  },
}));
