import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import type { ColorName } from '../../theme/tokens';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: Props): ReactNode {
  const { theme } = useUnistyles();
  return <Ionicons name={name} size={size} color={theme.colors[color]} aria-hidden />;
}
