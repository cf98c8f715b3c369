import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { BareAnimated } from './bareViews';
import { IconRow, type IconRowProps } from './IconRow';
import { useGlide } from './motion';

const KNOB = 26;
const TRAVEL = 20;
const RIM = 2;

interface Props extends Pick<IconRowProps, 'icon' | 'detail'> {
  title: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, for gloved hands. */
export function SwitchRow({ isOn, onChange, ...row }: Props): ReactNode {
  const translateX = useGlide(isOn ? TRAVEL : 0);
  return (
    <IconRow
      {...row}
      role="switch"
      aria-label={row.title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={styles.track(isOn)}>
          <BareAnimated.View style={{ width: KNOB, transform: [{ translateX }] }}>
            <View style={styles.knob} />
          </BareAnimated.View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  track: (isOn: boolean) => ({
    width: KNOB + TRAVEL + 2 * RIM,
    padding: RIM,
    borderRadius: theme.radius.round,
    backgroundColor: isOn ? theme.colors.accentRing : theme.colors.outline,
  }),
  knob: { height: KNOB, borderRadius: theme.radius.round, backgroundColor: theme.colors.onFill },
}));
