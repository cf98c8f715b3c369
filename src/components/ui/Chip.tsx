import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '../../theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  fill?: ColorName;
}

/** A rounded control that floats over the map. */
export function Chip({ fill = 'card', style, ...rest }: Props): ReactNode {
  return <Touchable style={[styles.chip(fill), style]} {...rest} />;
}

const styles = StyleSheet.create((theme) => ({
  chip: (fill: ColorName) => ({
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: theme.space.sm,
    maxWidth: '100%',
    minHeight: theme.size.target,
    paddingHorizontal: theme.space.lg,
    borderRadius: theme.radius.hero,
    borderWidth: 1,
    borderColor: theme.colors.rim,
    backgroundColor: theme.colors[fill],
  }),
}));
