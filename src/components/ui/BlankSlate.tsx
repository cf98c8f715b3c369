import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface Props {
  icon: IconName;
  title: string;
  advice?: string;
  action?: ActionButtonProps;
}

/** Fills the place of content that is not there, and says what to do next. */
export function BlankSlate({ icon, title, advice, action }: Props): ReactNode {
  return (
    <View style={styles.slate}>
      <View style={styles.badge}>
        <Icon name={icon} size={32} color="accent" />
      </View>
      <ThemedText size="heading" medium style={styles.words}>
        {title}
      </ThemedText>
      {!!advice && (
        <ThemedText size="label" color="quiet" style={styles.words}>
          {advice}
        </ThemedText>
      )}
      {action && <ActionButton style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  slate: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.sm,
    padding: theme.space.xxl,
  },
  badge: {
    width: 2 * theme.size.badge,
    height: 2 * theme.size.badge,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: theme.space.sm,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.accentTint,
  },
  words: { textAlign: 'center' },
  action: { marginTop: theme.space.md, paddingHorizontal: theme.space.xxl },
}));
