import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconRow } from '../../components/ui/IconRow';
import { MAX_TEXT_SCALE, ThemedText } from '../../components/ui/ThemedText';
import { Touchable } from '../../components/ui/Touchable';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { TypingSheet } from '../forms/TypingSheet';
import {
  describeRange,
  NUMBER_SETTINGS,
  readTypedNumber,
  type NumberSetting,
} from './numberSettings';
import { StepButton } from './StepButton';

/** With less room than this for the badge and title, the stepper drops below them. */
const LEAST_TITLE_WIDTH = 140;

interface Props {
  name: NumberSetting;
  /** Says a value in other units, beneath the title and as it is typed. */
  convert?(value: number): string;
}

export function StepperRow({ name, convert }: Props): ReactNode {
  const { settings } = useServices();
  const { title, icon, unit, hasTenths, purpose } = NUMBER_SETTINGS[name];
  const value = useSetting(name);
  const [isTyping, setIsTyping] = useState(false);

  function hintFor(text: string): string {
    const typed = readTypedNumber(name, text);
    if (!convert || typed.kind === 'refused') return `From ${describeRange(name)}`;
    return `${typed.value} ${unit} is ${convert(typed.value)}`;
  }

  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <IconRow icon={icon} title={title} detail={convert?.(value)} />
      </View>
      <View style={styles.stepper}>
        <StepButton name={name} direction={-1} />
        <Touchable
          aria-label={`${title}, ${value} ${unit}`}
          accessibilityHint="Lets you type a value"
          aria-live="polite"
          onPress={() => setIsTyping(true)}
          style={styles.value}
        >
          <ThemedText size="label" medium tabular>
            {value} {unit}
          </ThemedText>
        </Touchable>
        <StepButton name={name} direction={1} />
      </View>
      {isTyping && (
        <TypingSheet
          title={title}
          message={purpose}
          field={{
            label: `${title} in ${unit}`,
            inputMode: hasTenths ? 'decimal' : 'numeric',
            selectTextOnFocus: true,
          }}
          initialText={String(value)}
          hintFor={hintFor}
          read={(text) => readTypedNumber(name, text)}
          save={(typed) => settings.update({ [name]: typed })}
          onClose={() => setIsTyping(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.space.sm,
    paddingVertical: theme.space.xs,
  },
  // On one line the title takes all the spare room. On a line of its own the stepper does.
  title: {
    flexGrow: 1000,
    flexBasis: LEAST_TITLE_WIDTH * Math.min(runtime.fontScale, MAX_TEXT_SCALE),
  },
  stepper: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginVertical: theme.space.xs,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.field,
  },
  // It must not grow: on a phone, that would make the stepper measure a whole line wide.
  value: {
    minWidth: theme.size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
