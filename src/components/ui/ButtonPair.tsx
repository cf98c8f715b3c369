import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ActionButton, type ActionButtonProps } from './ActionButton';

interface Props {
  first: ActionButtonProps;
  second: ActionButtonProps;
}

/** Side by side, so that both stay above a small phone's keyboard. Large text stacks them. */
export function ButtonPair({ first, second }: Props): ReactNode {
  return (
    <View style={styles.pair}>
      <ActionButton style={styles.button} {...first} />
      <ActionButton style={styles.button} look="quiet" {...second} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
  button: { flexGrow: 1, paddingHorizontal: theme.space.sm },
}));
