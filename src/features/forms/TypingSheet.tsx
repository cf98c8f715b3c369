import { useState, type ReactNode } from 'react';
import { Sheet } from '../../components/ui/Sheet';
import { TypingForm, type Typing } from './TypingForm';

interface Props<Value> extends Typing<Value> {
  title: string;
  message?: string;
}

/** Typing happens in a sheet, which the keyboard cannot cover as it could a row low on the page. */
export function TypingSheet<Value>({ title, message, ...form }: Props<Value>): ReactNode {
  const [holdsTyping, setHoldsTyping] = useState(false);
  return (
    <Sheet title={title} message={message} holdsTyping={holdsTyping} onClose={form.onClose}>
      <TypingForm {...form} onTyping={setHoldsTyping} />
    </Sheet>
  );
}
