import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../components/ui/Icon';
import { ThemedText } from '../components/ui/ThemedText';
import { Touchable } from '../components/ui/Touchable';
import { WarningStrip } from '../features/ride/WarningStrip';
import { PANES } from './panes';

export function PaneBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const shown = PANES[state.index]?.name;
  return (
    <>
      {shown !== 'Computer' && (
        <WarningStrip
          tellsOffRoute={shown !== 'Map'}
          onPress={() => navigation.navigate('Computer')}
        />
      )}
      <View role="tablist" style={styles.bar(insets.bottom)}>
        {PANES.map(({ name, icon, activeIcon }, index) => {
          const isActive = index === state.index;
          const color = isActive ? 'accent' : 'quiet';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
              <ThemedText size="caption" color={color} medium={isActive} allowFontScaling={false}>
                {name}
              </ThemedText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (insetBottom: number) => ({
    flexDirection: 'row',
    paddingBottom: insetBottom,
    borderTopWidth: 1,
    borderTopColor: theme.colors.hairline,
    backgroundColor: theme.colors.card,
  }),
  tab: { flex: 1, height: theme.size.row, alignItems: 'center', justifyContent: 'center' },
}));
