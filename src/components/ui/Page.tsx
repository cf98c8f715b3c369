import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { RoundButton } from './RoundButton';
import { ThemedText } from './ThemedText';

/** A screen's ground, clear of the status bar. */
export function Page({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.page(useSafeAreaInsets().top)}>{children}</View>;
}

interface TitleBarProps extends PropsWithChildren {
  title: string;
  onBack?(): void;
}

/** The children are its controls, on the right. */
export function TitleBar({ title, onBack, children }: TitleBarProps): ReactNode {
  return (
    <View style={styles.titleBar}>
      {onBack && (
        <RoundButton
          icon="chevron-back"
          label="Back"
          look="bare"
          onPress={onBack}
          style={styles.back}
        />
      )}
      <ThemedText role="heading" size="title" medium numberOfLines={1} style={styles.title}>
        {title}
      </ThemedText>
      {children}
    </View>
  );
}

interface PageScrollProps extends PropsWithChildren {
  /** Set on screens with no tab bar beneath them. */
  clearsHomeBar?: boolean;
}

/** A column of cards that fills the page, and scrolls when they need more. */
export function PageScroll({ clearsHomeBar = false, children }: PageScrollProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={FILL}>
      <View style={styles.column(clearsHomeBar ? insets.bottom : 0)}>{children}</View>
    </ScrollView>
  );
}

// Unistyles does not reach `contentContainerStyle`.
const FILL = { flexGrow: 1 };

const styles = StyleSheet.create((theme) => ({
  page: (insetTop: number) => ({
    flex: 1,
    paddingTop: insetTop,
    backgroundColor: theme.colors.page,
  }),
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    minHeight: theme.size.target + theme.space.lg,
    paddingHorizontal: theme.space.lg,
  },
  back: { marginLeft: -theme.space.md, marginRight: -theme.space.sm },
  title: { flex: 1 },
  column: (insetBottom: number) => ({
    flexGrow: 1,
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    paddingBottom: insetBottom + theme.space.sm,
  }),
}));
