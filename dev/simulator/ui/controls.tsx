import { useId, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Options } from '../options';
import { choose, type Simulator } from '../state';

interface RadiosProps<Name extends keyof Options> {
  simulator: Simulator;
  name: Name;
  labels: Partial<Record<Options[Name], ReactNode>>;
}

export function Radios<Name extends keyof Options>({
  simulator,
  name,
  labels,
}: RadiosProps<Name>): ReactNode {
  const group = useId();
  const chosen = useStore(simulator, (state) => state[name]);
  return Object.entries<ReactNode>(labels).map(([value, label]) => (
    <label key={value}>
      <input
        type="radio"
        name={group}
        checked={value === chosen}
        onChange={() => choose(simulator, { [name]: value })}
      />
      {label}
    </label>
  ));
}

export function Choices<Name extends keyof Options>({
  title,
  ...radios
}: RadiosProps<Name> & { title: string }): ReactElement {
  return (
    <fieldset>
      <legend>{title}</legend>
      <div className="choices">
        <Radios {...radios} />
      </div>
    </fieldset>
  );
}

interface OnOffProps {
  simulator: Simulator;
  name: 'offline' | 'fullDisk' | 'stray';
  label: string;
}

export function OnOff({ simulator, name, label }: OnOffProps): ReactElement {
  const isOn = useStore(simulator, (state) => state[name] === '1');
  return (
    <label className="switch">
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={() => choose(simulator, { [name]: isOn ? '0' : '1' })}
      />
      {label}
    </label>
  );
}

/** Open for as long as it is mounted, above everything of the app's. */
export function Overlay(props: ComponentProps<'dialog'>): ReactElement {
  return <dialog ref={open} tabIndex={-1} {...props} />;
}

function open(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
  dialog?.focus();
}
