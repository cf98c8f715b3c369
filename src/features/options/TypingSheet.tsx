import { useState, type ComponentProps, type ReactNode } from 'react';
import { ActionButton } from '../../components/ui/ActionButton';
import { Sheet } from '../../components/ui/Sheet';
import { TextField } from '../../components/ui/TextField';

interface Props {
  title: string;
  message: string;
  field: ComponentProps<typeof TextField>;
  initialText: string;
  hintFor(text: string): string;
  /** Returns why the text was refused, or null once it is saved. */
  onSave(text: string): string | null;
  onClose(): void;
}

/** Typing happens in a sheet, which the keyboard cannot cover as it could a row low on the page. */
export function TypingSheet(props: Props): ReactNode {
  const { title, message, field, initialText, hintFor, onSave, onClose } = props;
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);

  function type(typed: string): void {
    setText(typed);
    setError(null);
  }

  function save(): void {
    const refusal = onSave(text);
    setError(refusal);
    if (refusal === null) onClose();
  }

  return (
    <Sheet title={title} message={message} holdsTyping={text !== initialText} onClose={onClose}>
      <TextField
        {...field}
        autoFocus
        value={text}
        hint={hintFor(text)}
        error={error}
        onChangeText={type}
        onSubmitEditing={save}
      />
      <ActionButton label="Save" onPress={save} />
    </Sheet>
  );
}
