import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import type { ColorName } from '../../theme/tokens';

export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactNode {
  const { theme } = useUnistyles();
  return <ActivityIndicator aria-label="Working" color={theme.colors[color]} />;
}
