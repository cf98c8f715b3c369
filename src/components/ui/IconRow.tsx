import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  title: ReactNode;
  detail?: string;
  trailing?: ReactNode;
  /** Shows that the row leads on. `trailing` takes its place. */
  hasChevron?: boolean;
  isDanger?: boolean;
}

/** A badge, a title and what follows them. With `onPress` the whole row is one control. */
export function IconRow({
  icon,
  title,
  detail,
  trailing,
  hasChevron = false,
  isDanger = false,
  ...control
}: IconRowProps): ReactNode {
  const content = (
    <>
      <View style={styles.badge(isDanger)}>
        <Icon name={icon} size={20} color={isDanger ? 'falling' : 'accent'} />
      </View>
      <View style={styles.words}>
        <ThemedText color={isDanger ? 'falling' : 'text'} numberOfLines={2}>
          {title}
        </ThemedText>
        {!!detail && (
          <ThemedText size="label" color="quiet" numberOfLines={2}>
            {detail}
          </ThemedText>
        )}
      </View>
      {trailing ?? (hasChevron && <Icon name="chevron-forward" size={18} color="quiet" />)}
    </>
  );
  if (!control.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} {...control}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    minHeight: theme.size.row,
    paddingVertical: theme.space.xs,
  },
  badge: (isDanger: boolean) => ({
    width: theme.size.badge,
    height: theme.size.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.control,
    backgroundColor: isDanger ? theme.colors.fallingTint : theme.colors.accentTint,
  }),
  words: { flex: 1, paddingVertical: theme.space.xs },
}));
