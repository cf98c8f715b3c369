import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RoundButton } from '../../components/ui/RoundButton';

export function OptionsButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <RoundButton
      icon="options-outline"
      label="Options"
      onPress={() => navigation.navigate('Options')}
    />
  );
}
