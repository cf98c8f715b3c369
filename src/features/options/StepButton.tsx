import { useEffect, useRef, type ReactNode } from 'react';
import { RoundButton } from '../../components/ui/RoundButton';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { NUMBER_SETTINGS, stepFrom, type NumberSetting } from './numberSettings';

const HOLD_MS = 350;

/** The first repeats are slow enough to count. Then it takes a second from 34 to 60. */
const repeatDelayMs = (repeats: number): number => (repeats < 3 ? 120 : 40);

interface Props {
  name: NumberSetting;
  direction: 1 | -1;
}

/** Steps on release or while held, never on touch: a scroll that starts here changes nothing. */
export function StepButton({ name, direction }: Props): ReactNode {
  const { settings } = useServices();
  const value = useSetting(name);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  /** Reads the store, since a repeat outlives the render that began it. False at the limit. */
  function step(): boolean {
    const before = settings.store.getState()[name];
    const after = stepFrom(name, before, direction);
    if (after !== before) void settings.update({ [name]: after });
    return after !== before;
  }

  function repeat(repeats: number): void {
    if (step()) timer.current = setTimeout(() => repeat(repeats + 1), repeatDelayMs(repeats));
  }

  const verb = direction > 0 ? 'Increase' : 'Decrease';
  return (
    <RoundButton
      look="bare"
      icon={direction > 0 ? 'add' : 'remove'}
      label={`${verb} ${NUMBER_SETTINGS[name].title.toLowerCase()}`}
      disabled={stepFrom(name, value, direction) === value}
      delayLongPress={HOLD_MS}
      onPress={step}
      onLongPress={() => repeat(0)}
      onPressOut={() => clearTimeout(timer.current)}
    />
  );
}
