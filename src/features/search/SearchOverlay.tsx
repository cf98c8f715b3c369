import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useServices } from '../../hooks/useServices';
import { NearbyButtons } from './NearbyButtons';
import { SearchResults } from './SearchResults';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsSearching } from './useSearch';

/** Covers the map while search is open. It stays mounted, or it would miss the keyboard's arrival. */
export function SearchOverlay(): ReactNode {
  const { search } = useServices();
  const isOpen = useIsSearching();
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);

  // Leaving the pane closes search. Leaving the app, to copy an address say, does not.
  useFocusEffect(
    useCallback(
      () => () => {
        Keyboard.dismiss();
        search.close();
      },
      [search],
    ),
  );

  return (
    <View
      ref={frame}
      style={styles.frame(isOpen)}
      onLayout={() => frame.current?.measureInWindow((_, y) => setTop(y))}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {isOpen && <OpenSearch />}
      </KeyboardAvoidingView>
    </View>
  );
}

function OpenSearch(): ReactNode {
  const { close } = useServices().search;
  useBackButton(close);
  return (
    <View style={[styles.fill, styles.stack]} onAccessibilityEscape={close}>
      <View
        style={styles.beside}
        onStartShouldSetResponder={() => true}
        onResponderRelease={close}
      />
      <NearbyButtons />
      <SearchResults />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (isOpen: boolean) => ({
    ...StyleSheet.absoluteFillObject,
    pointerEvents: isOpen ? 'auto' : 'none',
  }),
  fill: { flex: 1 },
  stack: {
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
  },
  beside: { ...StyleSheet.absoluteFillObject },
}));
