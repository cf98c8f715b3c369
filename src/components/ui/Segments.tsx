import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  choices: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segments<Value>({ label, choices, value, onChange }: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
            style={styles.choice}
          >
            <View style={[styles.face, isChosen && styles.chosenFace]}>
              <ThemedText
                size="label"
                medium={isChosen}
                color={isChosen ? 'text' : 'quiet'}
                style={styles.label}
              >
                {choice.label}
              </ThemedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: {
    flexDirection: 'row',
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.field,
  },
  choice: { flex: 1, minHeight: theme.size.target, padding: theme.space.xs },
  face: { flexGrow: 1, justifyContent: 'center', borderRadius: theme.radius.control },
  chosenFace: {
    backgroundColor: theme.colors.card,
    borderWidth: 1,
    borderColor: theme.colors.hairline,
  },
  label: { textAlign: 'center' },
}));
