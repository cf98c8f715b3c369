import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ThemedText } from '../ui/ThemedText';

/** Fixed, because Google's map turns the name into a picture of this size. */
export const NAME_BOX = { width: 140, height: 26 };

/** The name that hangs beneath a pin. */
export const PinName = memo(function PinName({ name }: { name: string }): ReactNode {
  return (
    <View collapsable={false} aria-hidden style={styles.box}>
      <View style={styles.plate}>
        <ThemedText size="caption" medium numberOfLines={1}>
          {name}
        </ThemedText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  box: { ...NAME_BOX, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  plate: {
    maxWidth: '100%',
    paddingHorizontal: theme.space.sm,
    borderRadius: theme.radius.round,
    borderWidth: 1,
    borderColor: theme.colors.hairline,
    backgroundColor: theme.colors.card,
  },
}));
