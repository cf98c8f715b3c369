import { useEffect, useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../../components/ui/Icon';
import { ThemedInput } from '../../components/ui/ThemedInput';
import { Touchable } from '../../components/ui/Touchable';
import { useIsCramped } from '../../components/ui/useIsCramped';
import { MAX_PASTED_LENGTH } from '../../domain/coordinates';
import { useServices } from '../../hooks/useServices';
import { useIsSearching, useSearchText } from './useSearch';

const PROMPT = 'Search address or place';

export function SearchBar(): ReactNode {
  const { search } = useServices();
  const isOpen = useIsSearching();
  const text = useSearchText();
  const isCramped = useIsCramped();
  const input = useRef<TextInput>(null);

  useEffect(() => {
    if (!isOpen) input.current?.blur();
  }, [isOpen]);

  function focus(): void {
    input.current?.focus();
  }

  function clear(): void {
    search.clear();
    if (isOpen) focus();
  }

  return (
    <View style={styles.bar(isOpen)}>
      <Touchable
        aria-label={isOpen ? 'Close search' : 'Find nearby'}
        onPress={isOpen ? search.close : search.open}
        style={styles.button}
      >
        <Icon name={isOpen ? 'arrow-back' : 'search'} size={20} color={isOpen ? 'text' : 'quiet'} />
      </Touchable>
      <ThemedInput
        ref={input}
        aria-label={PROMPT}
        placeholder={isCramped ? 'Address or place' : PROMPT}
        value={text}
        maxLength={MAX_PASTED_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onFocus={search.open}
        onChangeText={(typed) => {
          search.type(typed);
          search.open();
        }}
        onSubmitEditing={() => void search.submit()}
        style={styles.input}
      />
      {text !== '' && (
        <Touchable aria-label="Clear search" onPress={clear} style={styles.button}>
          <Icon name="close-circle" size={20} color="quiet" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (isOpen: boolean) => ({
    flex: 1,
    flexDirection: 'row',
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: isOpen ? theme.colors.accent : theme.colors.hairline,
    backgroundColor: theme.colors.card,
  }),
  button: { width: theme.size.target, alignItems: 'center', justifyContent: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    height: theme.size.target,
    padding: 0,
  },
}));
