import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { IconName } from '../../components/ui/Icon';
import { IconRow } from '../../components/ui/IconRow';
import { Segments } from '../../components/ui/Segments';
import type { Settings } from '../../domain/settings';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';

interface Props<Name extends keyof Settings> {
  name: Name;
  icon: IconName;
  title: string;
  detail: string;
  choices: readonly { value: Settings[Name]; label: string }[];
}

export function ChoiceRow<Name extends keyof Settings>({
  name,
  choices,
  ...row
}: Props<Name>): ReactNode {
  const { settings } = useServices();
  return (
    <View style={styles.row}>
      <IconRow {...row} />
      <Segments
        label={row.title}
        choices={choices}
        value={useSetting(name)}
        onChange={(value) => settings.update({ [name]: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingBottom: theme.space.sm },
}));
