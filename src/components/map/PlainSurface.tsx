import type { ReactNode } from 'react';
import { View } from 'react-native';

export function PlainSurface(): ReactNode {
  return <View />;
}
