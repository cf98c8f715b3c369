import { useState, type ComponentProps, type ReactNode } from 'react';
import { ActionButton } from '../../components/ui/ActionButton';
import { FailureBanner } from '../../components/ui/Banner';
import { ButtonPair } from '../../components/ui/ButtonPair';
import { useSheetFocus } from '../../components/ui/Sheet';
import { TextField } from '../../components/ui/TextField';
import type { Parsed } from '../../domain/parsed';
import { useChange } from '../../hooks/useChange';

export interface Typing<Value> {
  field: ComponentProps<typeof TextField>;
  initialText: string;
  saveLabel?: string;
  hintFor?(text: string): string;
  read(text: string): Parsed<Value>;
  save(value: Value): Promise<void>;
  /** Called once the value is saved, and on cancelling. */
  onClose(): void;
}

interface Props<Value> extends Typing<Value> {
  hasCancel?: boolean;
  onTyping(isChanged: boolean): void;
}

/** One field and its button. Text that is refused, or cannot be saved, stays in the field. */
export function TypingForm<Value>(props: Props<Value>): ReactNode {
  const { field, initialText, saveLabel, hasCancel, hintFor, read, save, onTyping, onClose } =
    props;
  const [text, setText] = useState(initialText);
  const [refusal, setRefusal] = useState<string | null>(null);
  const { attempt, isBusy, error } = useChange();
  const input = useSheetFocus();

  function type(typed: string): void {
    setText(typed);
    setRefusal(null);
    onTyping(typed !== initialText);
  }

  function submit(): void {
    const parsed = read(text);
    if (parsed.kind === 'refused') setRefusal(parsed.reason);
    else attempt(() => save(parsed.value), onClose);
  }

  const saveButton = { label: saveLabel ?? 'Save', isBusy, onPress: submit };
  return (
    <>
      <TextField
        {...field}
        ref={input}
        value={text}
        hint={hintFor?.(text)}
        error={refusal}
        onChangeText={type}
        onSubmitEditing={submit}
      />
      <FailureBanner error={error} />
      {hasCancel ? (
        <ButtonPair first={saveButton} second={{ label: 'Cancel', onPress: onClose }} />
      ) : (
        <ActionButton {...saveButton} />
      )}
    </>
  );
}
